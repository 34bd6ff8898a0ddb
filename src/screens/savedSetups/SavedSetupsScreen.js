import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { EmptyState, IconEmblem } from '../../components/EmptyState.js';
import { BookmarkIcon, UsersIcon } from '../../components/icons.js';
import { ContentEnd } from '../../components/ScreenFrame.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { getSaveTime, sortByLastSave } from '../../features/setups/savedSetups.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { colors } from '../../theme/colors.js';
import { spacing } from '../../theme/layout.js';
import { AppScreen } from '../shared/AppScreen.js';
import { formatCount } from '../shared/format.js';
import { NotLoadedState } from '../shared/NotLoadedState.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { SavedSetupCard } from './SavedSetupCard.js';

function createHeadingKey(setup) {
  return `${new Date(getSaveTime(setup)).toDateString()} ${setup.title}`;
}

/** Returns the heading keys that several setups share, whose cards need the time of day. */
function findAmbiguousKeys(setups) {
  const keys = setups.map(createHeadingKey).sort();
  return new Set(keys.filter((key, index) => key === keys[index - 1]));
}

function CardGap() {
  return <View style={styles.gap} />;
}

function NoSavedSetups({ onOpenRoster }) {
  return (
    <EmptyState
      illustration={<IconEmblem icon={BookmarkIcon} />}
      title="No saved setups"
      message="Make teams and tap Save. They will wait here for the next match."
    >
      <ActionButton
        label="Go to roster"
        variant="secondary"
        icon={UsersIcon}
        onPress={onOpenRoster}
      />
    </EmptyState>
  );
}

export function SavedSetupsScreen({ navigation }) {
  const { viewSetup, deleteSavedSetup } = useActions();
  const setups = useAppState((state) => state.setups);
  const isLoaded = useAppState((state) => !state.unreadKeys.includes('setups'));
  const { attemptAction } = useOverlays();
  const hasSetups = setups.length > 0;

  const ambiguousKeys = findAmbiguousKeys(setups);

  function openSetup(setup) {
    viewSetup(setup);
    navigation.navigate('Teams');
  }
  const deleteSetup = (setupId) => attemptAction(() => deleteSavedSetup(setupId));

  const renderCard = ({ item }) => (
    <SavedSetupCard
      setup={item}
      showsTime={ambiguousKeys.has(createHeadingKey(item))}
      onOpen={openSetup}
      onDelete={deleteSetup}
    />
  );

  const countLabel = (
    <AppText variant="label" color={colors.accent}>
      {formatCount(setups.length, 'setup')}
    </AppText>
  );

  return (
    <AppScreen
      hasTabBar
      header={<ScreenHeader title="Saved setups" subtitle={hasSetups && countLabel} />}
    >
      {!isLoaded && <NotLoadedState storageKey="setups" />}
      {isLoaded && !hasSetups && (
        <NoSavedSetups onOpenRoster={() => navigation.navigate('Roster')} />
      )}
      {hasSetups && (
        <FlatList
          strictMode
          initialNumToRender={4}
          windowSize={5}
          data={sortByLastSave(setups)}
          renderItem={renderCard}
          ItemSeparatorComponent={CardGap}
          ListFooterComponent={ContentEnd}
          contentContainerStyle={styles.content}
        />
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  gap: { height: spacing.md },
});
