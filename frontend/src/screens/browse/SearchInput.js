import { LIMITS } from '@askaround/common/limits';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { IconButton } from '../../components/Button';
import { fonts, TOUCH_SIZE } from '../../constants/theme';
import { useDebouncedChange } from '../../hooks/useDebouncedChange';
import { useLatch } from '../../hooks/useLatch';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { SearchPill } from './SearchPill';

/**
 * A search box for `query`, which is undefined when blank. It calls `onChange` at each pause in
 * typing, and shows `emptyAction` in place of the Clear button while it has no text.
 */
export function SearchInput({
  query,
  label,
  placeholder = label,
  shouldFocus = false,
  emptyAction,
  onChange,
  onSubmit = onChange,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [text, setText] = useState(query ?? '');
  const typedQuery = text.trim() || undefined;

  // A `query` that didn't come from this box, such as a recent search, replaces its text.
  const lastTypedQuery = useRef(query);
  useEffect(() => {
    if (query === lastTypedQuery.current) return;
    lastTypedQuery.current = query;
    setText(query ?? '');
  }, [query]);

  function emitQuery(listener) {
    lastTypedQuery.current = typedQuery;
    listener(typedQuery);
  }
  useDebouncedChange(typedQuery, query, () => emitQuery(onChange));

  // On a phone, `focus()` is lost while a preloaded screen is still detached from the window. The
  // input is mounted again with `autoFocus` instead, which waits until it is attached.
  const hasAutoFocus = useLatch(shouldFocus);

  return (
    <SearchPill grow>
      <TextInput
        key={hasAutoFocus}
        autoFocus={hasAutoFocus}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={text}
        maxLength={LIMITS.searchChars}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={() => emitQuery(onSubmit)}
        style={styles.input}
      />
      {text ? (
        <IconButton
          icon="close-circle"
          size={20}
          tone="muted"
          label={t('browse.clearSearch')}
          onPress={() => setText('')}
        />
      ) : (
        emptyAction
      )}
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
