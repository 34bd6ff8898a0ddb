import { FlatList } from 'react-native';
import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { EmptyState, IconEmblem } from '../../components/EmptyState.js';
import { BookmarkIcon, UsersIcon } from '../../components/icons.js';
import { screenContentStyle } from '../../components/ScreenFrame.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { colors } from '../../theme/colors.js';
import { AppScreen } from '../shared/AppScreen.js';
import { formatCount } from '../shared/format.js';
import { NotLoadedState } from '../shared/NotLoadedState.js';
import { attemptAction } from '../shared/ruleMessages.js';
import { useSnackbar } from '../shared/useSnackbar.js';
import { SavedSetupCard } from './SavedSetupCard.js';

const getSetupId = (setup) => setup.id;

function sortNewestFirst(setups) {
  return [...setups].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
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
  const { replaceCurrentSetup, deleteSavedSetup } = useActions();
  const setups = useAppState((state) => state.setups);
  const isLoaded = useAppState((state) => !state.unreadKeys.includes('setups'));
  const [message, showMessage] = useSnackbar();
  const hasSetups = setups.length > 0;

  function openSetup(setup) {
    attemptAction(() => {
      replaceCurrentSetup(setup);
      navigation.navigate('Teams');
    }, showMessage);
  }

  const renderCard = ({ item }) => (
    <SavedSetupCard setup={item} onOpen={openSetup} onDelete={deleteSavedSetup} />
  );

  const countLabel = (
    <AppText variant="label" color={colors.accent}>
      {formatCount(setups.length, 'setup')}
    </AppText>
  );

  return (
    <AppScreen
      hasTabBar
      message={message}
      header={<ScreenHeader title="Saved setups" subtitle={hasSetups && countLabel} />}
    >
      {!isLoaded && <NotLoadedState storageKey="setups" />}
      {isLoaded && !hasSetups && (
        <NoSavedSetups onOpenRoster={() => navigation.navigate('Roster')} />
      )}
      {hasSetups && (
        <FlatList
          data={sortNewestFirst(setups)}
          keyExtractor={getSetupId}
          renderItem={renderCard}
          strictMode
          initialNumToRender={5}
          maxToRenderPerBatch={3}
          windowSize={3}
          contentContainerStyle={screenContentStyle}
        />
      )}
    </AppScreen>
  );
}
