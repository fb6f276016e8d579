// It adds itself to the store, which must not happen in the middle of a render.
import '@/redux/api';

export { AccountScreen } from '../account/AccountScreen';
export { BackupScreen } from '../backup/BackupScreen';
export { BookScreen } from '../book/BookScreen';
export { BlockedScreen } from '../community/BlockedScreen';
export { BrandScreen } from '../community/BrandScreen';
export { CommunityScreen } from '../community/CommunityScreen';
export { MyReportsScreen } from '../community/MyReportsScreen';
export { MySubmissionsScreen } from '../community/MySubmissionsScreen';
export { TypeScreen } from '../community/TypeScreen';
export { DoseFormScreen } from '../dose/DoseFormScreen';
export { DoseScreen } from '../dose/DoseScreen';
export { LogScreen } from '../log/LogScreen';
export { ModerationScreen } from '../moderation/ModerationScreen';
export { PaywallScreen } from '../premium/PaywallScreen';
export { AboutScreen } from '../settings/AboutScreen';
export { AppIconScreen } from '../settings/AppIconScreen';
export { MeasuresScreen } from '../settings/MeasuresScreen';
export { SettingsScreen } from '../settings/SettingsScreen';
export { VesselsScreen } from '../settings/VesselsScreen';
export { LinkScreen } from '../share/LinkScreen';
export { ShareScreen } from '../share/ShareScreen';
export { PlaceScreen } from '../shops/PlaceScreen';
export { ShopsScreen } from '../shops/ShopsScreen';
export { ReviewPlaceScreen } from '../shops/form/ReviewPlaceScreen';
export { SuggestPlaceScreen } from '../shops/form/SuggestPlaceScreen';
export { WidgetLinkScreen } from '../widgets/WidgetLinkScreen';
