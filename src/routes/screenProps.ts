import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './account';
import type { BookingParams } from './booking';
import type { CommunityParams } from './community';
import type { DiscoveryParams, TravellerTabParams } from './discovery';
import type { QuotationParams } from './quotations';
import type { EnquiryParams } from './enquiries';
import type { StaffBookingParams, StaffTabParams } from './staffBooking';
import type { StaffCatalogueParams } from './staffCatalogue';
import type { TripParams } from './trip';

export type TabParams = TravellerTabParams & StaffTabParams;

export type StackParams = AccountParams &
  BookingParams &
  CommunityParams &
  DiscoveryParams &
  EnquiryParams &
  StaffBookingParams &
  StaffCatalogueParams &
  QuotationParams &
  TripParams & {
    Main: NavigatorScreenParams<TabParams> | undefined;
    SignIn: undefined;
  };

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Main'>
>;

export type ScreenAccess = 'public' | 'user' | 'staff' | 'manager';

export interface ScreenDefinition<Props> {
  component: ComponentType<Props>;
  access: ScreenAccess;
  /** The `pamposh://` link that opens the screen. */
  path?: string;
  /** The server page that opens the screen too. app.config.ts must claim it. */
  webPath?: string;
  /** Converts the link's parameters that are not strings. */
  parse?: Record<string, (text: string) => unknown>;
}

/** One definition for each route of a parameter list. */
export type ScreenDefinitions<Params> = {
  [Name in keyof Params & keyof StackParams]: ScreenDefinition<
    ScreenProps<Name>
  >;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
