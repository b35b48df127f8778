import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Jobs: undefined;
  Today: undefined;
  Plans: undefined;
  Settings: undefined;
};

/** What the user was doing when a plan gate stopped them. It continues after a purchase. */
export type GatedAction =
  { kind: 'addJob' } | { kind: 'upload'; jobId?: string } | { kind: 'calendar' };

export type RootParams = {
  SignIn: undefined;
  EmailSignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  JobDetail: { jobId: string; tab?: 'overview' | 'timeline' | 'checklists' };
  /** Adds a job when `jobId` is absent. */
  JobForm: { jobId?: string };
  /** Creates the job from the run sheet when `jobId` is absent. */
  Import: { jobId?: string };
  Review: { uploadId: string };
  /** Adds an item, on `date`, when `itemId` is absent. */
  ItemEditor: { jobId: string; itemId?: string; date?: string };
  Notes: { jobId: string };
  Export: { jobId: string };
  Share: { jobId: string };
  Join: { token: string };
  PlanGate: { action: GatedAction };
  Calendar: undefined;
  Profile: undefined;
  Licences: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootParams {}
  }
}
