import { IconButton } from '../common/Button';
import { TextField } from '../common/TextField';
import { limits } from '../../../../core/limits.js';

export const SearchBox = ({ label, value, onChange, ...input }) => (
  <TextField
    icon="search"
    aria-label={label}
    placeholder={label}
    value={value}
    onChangeText={onChange}
    maxLength={limits.name}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      value !== '' && (
        <IconButton icon="close-circle" tone="soft" label="Clear search" onPress={() => onChange('')} />
      )
    }
    {...input}
  />
);
