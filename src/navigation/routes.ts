export type SettingsPageId =
  | 'location'
  | 'adhan'
  | 'alerts'
  | 'display'
  | 'hijri'
  | 'mosque'
  | 'language'
  | 'about';

export type RouteParams = {
  Onboarding: undefined;
  Clock: undefined;
  Settings: { page?: SettingsPageId } | undefined;
  Timetable: undefined;
  MosqueSearch: undefined;
  MosqueHub: undefined;
  AudioArchive: undefined;
  Player: undefined;
  Donate: undefined;
};

export type InitialRoute = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
