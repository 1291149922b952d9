import { useState } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH, corner, palette, space } from '../../constants/theme';
import { Button, IconButton } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Tappable } from '../common/Tappable';

const ZOOM = 2.5;

const Picture = ({ photo, style }) => (
  <Image source={{ uri: photo }} resizeMode="contain" accessibilityLabel="Label photo" style={style} />
);

function Enlarged({ photo, onClose }) {
  const screen = useWindowDimensions();
  const [isZoomed, setZoomed] = useState(false);
  const frame = { width: Math.min(screen.width, COLUMN_WIDTH) - 2 * space.md, height: screen.height * 0.62 };
  const scale = isZoomed ? ZOOM : 1;
  return (
    <Sheet title="Label photo" onClose={onClose}>
      <ScrollView nestedScrollEnabled style={[styles.frame, frame]}>
        <ScrollView horizontal>
          <Picture photo={photo} style={{ width: frame.width * scale, height: frame.height * scale }} />
        </ScrollView>
      </ScrollView>
      <Button
        kind="secondary"
        icon={isZoomed ? 'contract' : 'expand'}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => setZoomed(!isZoomed)}
      />
    </Sheet>
  );
}

/** Fills the height of its row, to stand beside the values that were read from it. */
export function LabelPhoto({ photo, onRemove }) {
  const [isEnlarged, setEnlarged] = useState(false);
  return (
    <View style={[styles.frame, styles.beside]}>
      <Tappable
        aria-label="Enlarge label photo"
        onPress={() => setEnlarged(true)}
        style={StyleSheet.absoluteFill}
      >
        <Picture photo={photo} style={StyleSheet.absoluteFill} />
      </Tappable>
      <IconButton
        icon="close"
        tone="grey"
        tinted
        label="Remove photo"
        onPress={onRemove}
        style={styles.remove}
      />
      {isEnlarged && <Enlarged photo={photo} onClose={() => setEnlarged(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: corner.tile, backgroundColor: palette.inset },
  beside: { flex: 3, overflow: 'hidden', borderWidth: 1, borderColor: palette.hairline },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
});
