import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AreaKey } from '@shared/vocabulary';

export type TabRoutes = { Home: undefined; Classes: undefined; Settings: undefined };

export type StackRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ForgotPassword: undefined;
  Legal: { page: 'terms' | 'privacy' | 'credits' };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ChildForm: { childId?: string; classId?: string } | undefined;
  ChildOverview: { childId: string };
  DiagnosticSetup: { childId: string };
  /** Without `assessmentId`, the latest completed one. */
  Report: { childId: string; assessmentId?: string };
  Plan: { childId: string; areaKey?: AreaKey };
  ActivitySetup: { childId: string; planItemId: string };
  Printable: { childId: string; planItemId: string };
  Progress: { childId: string };
  ClassForm: { classId?: string } | undefined;
  ClassDetail: { classId: string };
  Account: undefined;
  ChangePin: undefined;
  Voice: undefined;
  DeleteAccount: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
