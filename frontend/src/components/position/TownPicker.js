import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useHomeArea } from '../../hooks/useHomeArea';
import { useTowns } from '../../hooks/useTowns';
import { formatRegion } from '../../utils/towns';
import { searchTowns } from '../../utils/townSearch';
import { TextButton } from '../Button';
import { Input } from '../form/TextField';
import { Menu, MenuRow } from '../Menu';
import { ErrorNotice, Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const MAX_CHARS = 100;
// As many as show above a keyboard. Drawing more slows every keystroke.
const FIRST_ROWS = 6;

/** A sheet that searches the bundled towns. Its children show until something is typed. */
export function TownPicker({ title, autoFocus, onPick, onClose, children }) {
  const { t, i18n } = useTranslation();
  const { towns, failed, retry } = useTowns();
  const [text, setText] = useState('');
  const home = useHomeArea(towns);
  const matches = useMemo(() => (towns ? searchTowns(towns, text, home) : []), [towns, text, home]);
  const [expandedText, setExpandedText] = useState(null);
  const shown = text === expandedText ? matches : matches.slice(0, FIRST_ROWS);
  const isSearching = text.trim() !== '';

  function pick(town) {
    onClose();
    onPick(town);
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Input
        label={t('places.towns.search')}
        placeholder={t('places.towns.search')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => matches.length === 1 && pick(matches[0])}
        maxLength={MAX_CHARS}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {failed && (
          <ErrorNotice
            error={{ message: t('places.towns.failed'), canRetry: true }}
            retry={retry}
          />
        )}
        {!isSearching && children}
        {isSearching && !failed && matches.length === 0 && (
          <Notice
            role="status"
            tint="grey"
            text={t(towns ? 'places.towns.none' : 'common.loading')}
          />
        )}
        {matches.length > 0 && (
          <Menu>
            {shown.map((town, rank) => (
              // Keyed by rank, so that a keystroke rewrites the rows instead of remounting them.
              <MenuRow
                key={rank}
                title={town.name}
                detail={formatRegion(town, i18n.language)}
                arrow={false}
                onPress={() => pick(town)}
              />
            ))}
          </Menu>
        )}
        {shown.length < matches.length && (
          <TextButton label={t('common.showMore')} onPress={() => setExpandedText(text)} />
        )}
        <Text variant="small" tone="muted" center>
          {t('places.towns.credit')}
        </Text>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
