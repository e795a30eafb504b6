import { LIMITS } from '@askaround/common/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { fonts, TOUCH_SIZE } from '../../../constants/theme';
import { useDebouncedChange } from '../../../hooks/useDebouncedChange';
import { makeStyles, useTheme } from '../../../hooks/useTheme';
import { SearchPill } from '../SearchPill';

/** Keeps the text to itself while the buyer types, and hands it on at each pause. */
export function SearchInput({ search, autoFocus, onChange, onSubmit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [text, setText] = useState(search.q ?? '');
  const words = text.trim() || undefined;
  useDebouncedChange(words, search.q, onChange);

  const scope = search.category && t(`common.categories.${search.category}`);
  return (
    <SearchPill grow onClear={text ? () => setText('') : undefined}>
      <TextInput
        role="searchbox"
        aria-label={t('browse.search')}
        placeholder={scope ? t('browse.searchIn', { scope }) : t('browse.search')}
        placeholderTextColor={colors.muted}
        value={text}
        maxLength={LIMITS.searchChars}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={() => onSubmit(words)}
        style={styles.input}
      />
    </SearchPill>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}));
