import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { useAppTheme } from '../../theme/useAppTheme';
import { ArtworkCanvas } from './ArtworkCanvas';
import {
  BeansScene,
  GlossaryScene,
  InsightsScene,
  JournalScene,
  RecipesScene,
  SearchScene,
} from './states/coffeeScenes';
import {
  AccountScene,
  FriendsScene,
  NotificationsScene,
  ThreadScene,
} from './states/peopleScenes';
import {
  BusinessScene,
  CameraScene,
  EventsScene,
  LocationScene,
  MapScene,
  PassportScene,
} from './states/placeScenes';
import {
  EnvelopeScene,
  KeyScene,
  PhoneScene,
  WelcomeScene,
} from './states/signInScenes';
import { AllDoneScene, ErrorScene, OfflineScene } from './states/statusScenes';

const SCENES = {
  account: AccountScene,
  allDone: AllDoneScene,
  beans: BeansScene,
  business: BusinessScene,
  camera: CameraScene,
  envelope: EnvelopeScene,
  error: ErrorScene,
  events: EventsScene,
  friends: FriendsScene,
  glossary: GlossaryScene,
  insights: InsightsScene,
  journal: JournalScene,
  key: KeyScene,
  location: LocationScene,
  map: MapScene,
  notifications: NotificationsScene,
  offline: OfflineScene,
  passport: PassportScene,
  phone: PhoneScene,
  recipes: RecipesScene,
  search: SearchScene,
  thread: ThreadScene,
  welcome: WelcomeScene,
};

export type StateIllustrationName = keyof typeof SCENES;

interface StateIllustrationProps {
  name: StateIllustrationName;
  size?: number;
}

function StateIllustrationView({ name, size = 200 }: StateIllustrationProps) {
  const { colors } = useAppTheme();
  const Scene = SCENES[name];

  return (
    <ArtworkCanvas width={size} viewBox="0 0 200 200">
      <Circle cx={100} cy={100} r={100} fill={colors.surfaceContainer} />
      <Scene />
    </ArtworkCanvas>
  );
}

export const StateIllustration = memo(StateIllustrationView);
