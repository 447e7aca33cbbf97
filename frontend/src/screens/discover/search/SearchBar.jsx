import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '@sarsarti/rules/schemas/search.js';
import ThemedTextInput from '../../../components/form/ThemedTextInput.jsx';
import Icon from '../../../components/Icon.jsx';
import IconAction from '../../../components/IconAction.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { createStyleHook } from '../../../theme/theme.js';

export default function SearchBar({ value, onChange, onSubmit }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const inputRef = useRef(null);

  function clearText() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <View style={styles.bar}>
      <IconAction icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.field}>
        <Icon name="magnify" color="muted" />
        <ThemedTextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('discover.search')}
          placeholder={t('discover.search')}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
          autoFocus
          autoCapitalize="none"
          // Autocorrect would replace Roman Nepali with English words.
          autoCorrect={false}
          style={styles.input}
        />
        {value !== '' && (
          <IconAction
            icon="close-circle"
            color="muted"
            label={t('search.clearText')}
            onPress={clearText}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  bar: {
    minHeight: 60,
    paddingLeft: 6,
    paddingRight: gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  field: {
    flex: 1,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minHeight: 46,
    paddingHorizontal: 8,
    paddingVertical: 0,
  },
}));
