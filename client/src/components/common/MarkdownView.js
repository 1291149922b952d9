import { lazy, memo, Suspense } from 'react';
import { ActivityIndicator } from 'react-native';
import { palette } from '../../constants/theme';
import { AppText } from './AppText';

const PlainText = ({ markdown }) => <AppText>{markdown}</AppText>;

// On the web the renderer is a download of its own. Without it, Markdown still reads as text.
const Rendered = lazy(() => import('../markdown/Rendered').catch(() => ({ default: PlainText })));

/** `tone` is the colour of the text, a key of `tones` or of `palette`. */
export const MarkdownView = memo(function MarkdownView({ markdown, tone = 'ink' }) {
  return (
    <Suspense fallback={<ActivityIndicator color={palette.soft} aria-label="Loading" />}>
      <Rendered markdown={markdown} tone={tone} />
    </Suspense>
  );
});
