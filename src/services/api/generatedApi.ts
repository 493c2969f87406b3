import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'Packages',
  'Destinations',
  'Bookings',
  'Me',
  'Staff',
  'Operator',
  'Checklists',
  'Vouchers',
  'Rewards',
  'Advisories',
  'Weather',
  'Hotels',
  'Reels',
  'Wishlist',
  'Chat',
  'Reviews',
  'Drivers',
  'Reservations',
  'Enquiries',
  'Waitlist',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
        query: (queryArg) => ({
          url: `/ws`,
          params: {
            token: queryArg.token,
          },
        }),
        providesTags: [],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      listPackages: build.query<ListPackagesApiResponse, ListPackagesApiArg>({
        query: (queryArg) => ({
          url: `/packages`,
          params: {
            search: queryArg.search,
            q: queryArg.q,
            category: queryArg.category,
            destinationId: queryArg.destinationId,
            featured: queryArg.featured,
            dealOnly: queryArg.dealOnly,
            minPricePaise: queryArg.minPricePaise,
            maxPricePaise: queryArg.maxPricePaise,
            minDays: queryArg.minDays,
            maxDays: queryArg.maxDays,
            minStartDate: queryArg.minStartDate,
            maxStartDate: queryArg.maxStartDate,
            budgetPaise: queryArg.budgetPaise,
            travellers: queryArg.travellers,
            sort: queryArg.sort,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Packages'],
      }),
      getPackage: build.query<GetPackageApiResponse, GetPackageApiArg>({
        query: (queryArg) => ({
          url: `/packages/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Packages'],
      }),
      listCategories: build.query<
        ListCategoriesApiResponse,
        ListCategoriesApiArg
      >({
        query: () => ({ url: `/categories` }),
        providesTags: ['Packages'],
      }),
      listDestinations: build.query<
        ListDestinationsApiResponse,
        ListDestinationsApiArg
      >({
        query: () => ({ url: `/destinations` }),
        providesTags: ['Destinations'],
      }),
      listStaffPackages: build.query<
        ListStaffPackagesApiResponse,
        ListStaffPackagesApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages`,
          params: {
            search: queryArg.search,
            active: queryArg.active,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Packages'],
      }),
      createPackage: build.mutation<
        CreatePackageApiResponse,
        CreatePackageApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages`,
          method: 'POST',
          body: queryArg.packageInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Packages'],
      }),
      getEditablePackage: build.query<
        GetEditablePackageApiResponse,
        GetEditablePackageApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Packages'],
      }),
      updatePackage: build.mutation<
        UpdatePackageApiResponse,
        UpdatePackageApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.packageInput,
        }),
        invalidatesTags: ['Packages'],
      }),
      editPackage: build.mutation<EditPackageApiResponse, EditPackageApiArg>({
        query: (queryArg) => ({
          url: `/staff/packages/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.packageChanges,
        }),
        invalidatesTags: ['Packages'],
      }),
      deletePackage: build.mutation<
        DeletePackageApiResponse,
        DeletePackageApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Packages'],
      }),
      previewPackage: build.query<
        PreviewPackageApiResponse,
        PreviewPackageApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages/${encodeURIComponent(String(queryArg.id))}/preview`,
        }),
        providesTags: ['Packages'],
      }),
      duplicatePackage: build.mutation<
        DuplicatePackageApiResponse,
        DuplicatePackageApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages/${encodeURIComponent(String(queryArg.id))}/duplicate`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Packages'],
      }),
      listPackageDepartures: build.query<
        ListPackageDeparturesApiResponse,
        ListPackageDeparturesApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages/${encodeURIComponent(String(queryArg.id))}/departures`,
          params: {
            period: queryArg.period,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Packages', 'Bookings'],
      }),
      createDeparture: build.mutation<
        CreateDepartureApiResponse,
        CreateDepartureApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures`,
          method: 'POST',
          body: queryArg.departureInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Packages'],
      }),
      createWeeklyDepartures: build.mutation<
        CreateWeeklyDeparturesApiResponse,
        CreateWeeklyDeparturesApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures/weekly`,
          method: 'POST',
          body: queryArg.weeklyDeparturesInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Packages'],
      }),
      getEditableDeparture: build.query<
        GetEditableDepartureApiResponse,
        GetEditableDepartureApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Packages', 'Bookings'],
      }),
      updateDeparture: build.mutation<
        UpdateDepartureApiResponse,
        UpdateDepartureApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.departureChanges,
        }),
        invalidatesTags: ['Packages'],
      }),
      deleteDeparture: build.mutation<
        DeleteDepartureApiResponse,
        DeleteDepartureApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Packages'],
      }),
      createDestination: build.mutation<
        CreateDestinationApiResponse,
        CreateDestinationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/destinations`,
          method: 'POST',
          body: queryArg.destinationInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Destinations'],
      }),
      updateDestination: build.mutation<
        UpdateDestinationApiResponse,
        UpdateDestinationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/destinations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.destinationChanges,
        }),
        invalidatesTags: ['Destinations'],
      }),
      deleteDestination: build.mutation<
        DeleteDestinationApiResponse,
        DeleteDestinationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/destinations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Destinations'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/google`,
          method: 'POST',
          body: queryArg.signInRequest,
        }),
        invalidatesTags: [],
      }),
      exchangeGoogleCode: build.mutation<
        ExchangeGoogleCodeApiResponse,
        ExchangeGoogleCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/google/token`,
          method: 'POST',
          body: queryArg.googleCodeRequest,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/session`, method: 'DELETE' }),
        invalidatesTags: [],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['Me'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.userChanges,
        }),
        invalidatesTags: ['Me'],
      }),
      requestDeletion: build.mutation<
        RequestDeletionApiResponse,
        RequestDeletionApiArg
      >({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['Me'],
      }),
      searchTravellers: build.query<
        SearchTravellersApiResponse,
        SearchTravellersApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/travellers`,
          params: {
            search: queryArg.search,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Staff'],
      }),
      listStaffMembers: build.query<
        ListStaffMembersApiResponse,
        ListStaffMembersApiArg
      >({
        query: () => ({ url: `/staff/members` }),
        providesTags: ['Staff'],
      }),
      grantStaff: build.mutation<GrantStaffApiResponse, GrantStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff/members`,
          method: 'POST',
          body: queryArg.staffGrant,
        }),
        invalidatesTags: ['Staff', 'Me'],
      }),
      updateStaffMember: build.mutation<
        UpdateStaffMemberApiResponse,
        UpdateStaffMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.staffMemberChanges,
        }),
        invalidatesTags: ['Staff', 'Me'],
      }),
      revokeStaff: build.mutation<RevokeStaffApiResponse, RevokeStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Staff', 'Me'],
      }),
      getOperator: build.query<GetOperatorApiResponse, GetOperatorApiArg>({
        query: () => ({ url: `/operator` }),
        providesTags: ['Operator'],
      }),
      updateOperator: build.mutation<
        UpdateOperatorApiResponse,
        UpdateOperatorApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/operator`,
          method: 'PATCH',
          body: queryArg.operatorChanges,
        }),
        invalidatesTags: ['Operator', 'Packages'],
      }),
      uploadImage: build.mutation<UploadImageApiResponse, UploadImageApiArg>({
        query: (queryArg) => ({
          url: `/staff/pictures`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [],
      }),
      uploadVideo: build.mutation<UploadVideoApiResponse, UploadVideoApiArg>({
        query: (queryArg) => ({
          url: `/staff/videos`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [],
      }),
      getQuote: build.query<GetQuoteApiResponse, GetQuoteApiArg>({
        query: (queryArg) => ({
          url: `/quotes`,
          params: {
            departureId: queryArg.departureId,
            packageId: queryArg.packageId,
            startDate: queryArg.startDate,
            travellers: queryArg.travellers,
            tierId: queryArg.tierId,
            roomCount: queryArg.roomCount,
            children: queryArg.children,
            addOns: queryArg.addOns,
          },
        }),
        providesTags: ['Packages'],
      }),
      createBooking: build.mutation<
        CreateBookingApiResponse,
        CreateBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings`,
          method: 'POST',
          body: queryArg.bookingRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Bookings', 'Packages'],
      }),
      listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
        query: (queryArg) => ({
          url: `/bookings`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Bookings'],
      }),
      getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Bookings'],
      }),
      listStaffBookings: build.query<
        ListStaffBookingsApiResponse,
        ListStaffBookingsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings`,
          params: {
            search: queryArg.search,
            filter: queryArg.filter,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Bookings'],
      }),
      createStaffBooking: build.mutation<
        CreateStaffBookingApiResponse,
        CreateStaffBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings`,
          method: 'POST',
          body: queryArg.staffBookingRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Bookings', 'Packages'],
      }),
      countStaffBookings: build.query<
        CountStaffBookingsApiResponse,
        CountStaffBookingsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/booking-counts`,
          params: {
            search: queryArg.search,
          },
        }),
        providesTags: ['Bookings'],
      }),
      getStaffQuote: build.query<GetStaffQuoteApiResponse, GetStaffQuoteApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/quotes`,
            params: {
              departureId: queryArg.departureId,
              packageId: queryArg.packageId,
              startDate: queryArg.startDate,
              travellers: queryArg.travellers,
              tierId: queryArg.tierId,
              roomCount: queryArg.roomCount,
              children: queryArg.children,
              addOns: queryArg.addOns,
              agreedTotalPaise: queryArg.agreedTotalPaise,
              advancePaise: queryArg.advancePaise,
              balanceDueDate: queryArg.balanceDueDate,
            },
          }),
          providesTags: ['Packages'],
        },
      ),
      correctBooking: build.mutation<
        CorrectBookingApiResponse,
        CorrectBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.bookingCorrection,
        }),
        invalidatesTags: ['Bookings', 'Checklists', 'Vouchers'],
      }),
      changeBookingStatus: build.mutation<
        ChangeBookingStatusApiResponse,
        ChangeBookingStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/stage`,
          method: 'POST',
          body: queryArg.statusChangeRequest,
        }),
        invalidatesTags: ['Bookings'],
      }),
      undoBookingStatus: build.mutation<
        UndoBookingStatusApiResponse,
        UndoBookingStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/stage/undo`,
          method: 'POST',
          body: queryArg.statusUndo,
        }),
        invalidatesTags: ['Bookings'],
      }),
      countOutdatedBookings: build.query<
        CountOutdatedBookingsApiResponse,
        CountOutdatedBookingsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages/${encodeURIComponent(String(queryArg.id))}/outdated-bookings`,
        }),
        providesTags: ['Bookings', 'Packages'],
      }),
      applyPackageToBookings: build.mutation<
        ApplyPackageToBookingsApiResponse,
        ApplyPackageToBookingsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages/${encodeURIComponent(String(queryArg.id))}/apply-to-bookings`,
          method: 'POST',
        }),
        invalidatesTags: ['Bookings', 'Vouchers'],
      }),
      getCalendar: build.query<GetCalendarApiResponse, GetCalendarApiArg>({
        query: (queryArg) => ({
          url: `/packages/${encodeURIComponent(String(queryArg.id))}/calendar`,
          params: {
            travellers: queryArg.travellers,
            tierId: queryArg.tierId,
            roomCount: queryArg.roomCount,
            children: queryArg.children,
            addOns: queryArg.addOns,
            month: queryArg.month,
          },
        }),
        providesTags: ['Packages'],
      }),
      getStaffCalendar: build.query<
        GetStaffCalendarApiResponse,
        GetStaffCalendarApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/packages/${encodeURIComponent(String(queryArg.id))}/calendar`,
          params: {
            travellers: queryArg.travellers,
            tierId: queryArg.tierId,
            roomCount: queryArg.roomCount,
            children: queryArg.children,
            addOns: queryArg.addOns,
            month: queryArg.month,
          },
        }),
        providesTags: ['Packages'],
      }),
      getPaymentOptions: build.query<
        GetPaymentOptionsApiResponse,
        GetPaymentOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/payment-options`,
          params: {
            amountPaise: queryArg.amountPaise,
          },
        }),
        providesTags: ['Bookings', 'Rewards'],
      }),
      createPayment: build.mutation<
        CreatePaymentApiResponse,
        CreatePaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments`,
          method: 'POST',
          body: queryArg.paymentRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Bookings', 'Rewards'],
      }),
      getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Bookings'],
      }),
      recordPayment: build.mutation<
        RecordPaymentApiResponse,
        RecordPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/payments`,
          method: 'POST',
          body: queryArg.recordedPayment,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Bookings'],
      }),
      voidPayment: build.mutation<VoidPaymentApiResponse, VoidPaymentApiArg>({
        query: (queryArg) => ({
          url: `/staff/payments/${encodeURIComponent(String(queryArg.id))}/void`,
          method: 'POST',
          body: queryArg.paymentVoid,
        }),
        invalidatesTags: ['Bookings'],
      }),
      correctPayment: build.mutation<
        CorrectPaymentApiResponse,
        CorrectPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/payments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.paymentCorrection,
        }),
        invalidatesTags: ['Bookings'],
      }),
      resolveUnmatchedCapture: build.mutation<
        ResolveUnmatchedCaptureApiResponse,
        ResolveUnmatchedCaptureApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/unmatched-captures/${encodeURIComponent(String(queryArg.id))}/resolve`,
          method: 'POST',
        }),
        invalidatesTags: ['Bookings'],
      }),
      createSplitShares: build.mutation<
        CreateSplitSharesApiResponse,
        CreateSplitSharesApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/split-shares`,
          method: 'POST',
          body: queryArg.splitRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Bookings'],
      }),
      listSplitShares: build.query<
        ListSplitSharesApiResponse,
        ListSplitSharesApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/split-shares`,
        }),
        providesTags: ['Bookings'],
      }),
      createPaymentLink: build.mutation<
        CreatePaymentLinkApiResponse,
        CreatePaymentLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/payment-link`,
          method: 'POST',
          body: queryArg.paymentLinkRequest,
        }),
        invalidatesTags: [],
      }),
      getCancellationQuote: build.query<
        GetCancellationQuoteApiResponse,
        GetCancellationQuoteApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/cancellation-quote`,
          params: {
            cancelledBy: queryArg.cancelledBy,
          },
        }),
        providesTags: ['Bookings', 'Advisories', 'Rewards'],
      }),
      cancelBooking: build.mutation<
        CancelBookingApiResponse,
        CancelBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
          body: queryArg.cancellationRequest,
        }),
        invalidatesTags: ['Bookings', 'Packages', 'Rewards'],
      }),
      createGoodwillRefund: build.mutation<
        CreateGoodwillRefundApiResponse,
        CreateGoodwillRefundApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/refunds`,
          method: 'POST',
          body: queryArg.goodwillRefund,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Bookings'],
      }),
      listRefunds: build.query<ListRefundsApiResponse, ListRefundsApiArg>({
        query: (queryArg) => ({
          url: `/staff/refunds`,
          params: {
            queue: queryArg.queue,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Bookings'],
      }),
      approveRefund: build.mutation<
        ApproveRefundApiResponse,
        ApproveRefundApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/refunds/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: 'POST',
          body: queryArg.refundApproval,
        }),
        invalidatesTags: ['Bookings'],
      }),
      retryRefund: build.mutation<RetryRefundApiResponse, RetryRefundApiArg>({
        query: (queryArg) => ({
          url: `/staff/refunds/${encodeURIComponent(String(queryArg.id))}/retry`,
          method: 'POST',
        }),
        invalidatesTags: ['Bookings'],
      }),
      previewManualReturn: build.query<
        PreviewManualReturnApiResponse,
        PreviewManualReturnApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/refunds/${encodeURIComponent(String(queryArg.id))}/manual-return`,
        }),
        providesTags: ['Bookings'],
      }),
      recordManualReturn: build.mutation<
        RecordManualReturnApiResponse,
        RecordManualReturnApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/refunds/${encodeURIComponent(String(queryArg.id))}/manual-return`,
          method: 'POST',
          body: queryArg.manualReturn,
        }),
        invalidatesTags: ['Bookings'],
      }),
      getRewards: build.query<GetRewardsApiResponse, GetRewardsApiArg>({
        query: () => ({ url: `/me/rewards` }),
        providesTags: ['Rewards'],
      }),
      listWalletEntries: build.query<
        ListWalletEntriesApiResponse,
        ListWalletEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/me/wallet-entries`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Rewards'],
      }),
      createCheckIn: build.mutation<
        CreateCheckInApiResponse,
        CreateCheckInApiArg
      >({
        query: (queryArg) => ({
          url: `/me/check-ins`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Me', 'Rewards'],
      }),
      listCheckIns: build.query<ListCheckInsApiResponse, ListCheckInsApiArg>({
        query: (queryArg) => ({
          url: `/me/check-ins`,
          params: {
            dateInMonth: queryArg.dateInMonth,
          },
        }),
        providesTags: ['Rewards'],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/me/push-token`,
          method: 'PUT',
          body: queryArg.pushRegistration,
        }),
        invalidatesTags: [],
      }),
      listWeather: build.query<ListWeatherApiResponse, ListWeatherApiArg>({
        query: () => ({ url: `/weather` }),
        providesTags: ['Weather'],
      }),
      getReceipt: build.query<GetReceiptApiResponse, GetReceiptApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/receipt`,
        }),
        providesTags: ['Bookings'],
      }),
      listTaxDocuments: build.query<
        ListTaxDocumentsApiResponse,
        ListTaxDocumentsApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/tax-documents`,
        }),
        providesTags: ['Bookings'],
      }),
      getTaxDocument: build.query<
        GetTaxDocumentApiResponse,
        GetTaxDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/tax-documents/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Bookings'],
      }),
      replaceBilling: build.mutation<
        ReplaceBillingApiResponse,
        ReplaceBillingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/billing`,
          method: 'PUT',
          body: queryArg.billingChange,
        }),
        invalidatesTags: ['Bookings'],
      }),
      issueInvoice: build.mutation<IssueInvoiceApiResponse, IssueInvoiceApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/invoice`,
            method: 'POST',
            body: queryArg.invoiceRequest,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['Bookings'],
        },
      ),
      exportTaxRegister: build.query<
        ExportTaxRegisterApiResponse,
        ExportTaxRegisterApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/exports/tax-register`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: [],
      }),
      listDeals: build.query<ListDealsApiResponse, ListDealsApiArg>({
        query: (queryArg) => ({
          url: `/staff/deals`,
          params: {
            packageId: queryArg.packageId,
            period: queryArg.period,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Packages'],
      }),
      createDeal: build.mutation<CreateDealApiResponse, CreateDealApiArg>({
        query: (queryArg) => ({
          url: `/staff/deals`,
          method: 'POST',
          body: queryArg.dealInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Packages'],
      }),
      getDeal: build.query<GetDealApiResponse, GetDealApiArg>({
        query: (queryArg) => ({
          url: `/staff/deals/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Packages'],
      }),
      updateDeal: build.mutation<UpdateDealApiResponse, UpdateDealApiArg>({
        query: (queryArg) => ({
          url: `/staff/deals/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.dealInput,
        }),
        invalidatesTags: ['Packages'],
      }),
      editDeal: build.mutation<EditDealApiResponse, EditDealApiArg>({
        query: (queryArg) => ({
          url: `/staff/deals/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.dealChanges,
        }),
        invalidatesTags: ['Packages'],
      }),
      endDeal: build.mutation<EndDealApiResponse, EndDealApiArg>({
        query: (queryArg) => ({
          url: `/staff/deals/${encodeURIComponent(String(queryArg.id))}/end`,
          method: 'POST',
        }),
        invalidatesTags: ['Packages'],
      }),
      listHotels: build.query<ListHotelsApiResponse, ListHotelsApiArg>({
        query: () => ({ url: `/staff/hotels` }),
        providesTags: ['Hotels'],
      }),
      createHotel: build.mutation<CreateHotelApiResponse, CreateHotelApiArg>({
        query: (queryArg) => ({
          url: `/staff/hotels`,
          method: 'POST',
          body: queryArg.hotelInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Hotels'],
      }),
      getHotel: build.query<GetHotelApiResponse, GetHotelApiArg>({
        query: (queryArg) => ({
          url: `/staff/hotels/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Hotels'],
      }),
      editHotel: build.mutation<EditHotelApiResponse, EditHotelApiArg>({
        query: (queryArg) => ({
          url: `/staff/hotels/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.hotelChanges,
        }),
        invalidatesTags: ['Hotels', 'Packages'],
      }),
      deleteHotel: build.mutation<DeleteHotelApiResponse, DeleteHotelApiArg>({
        query: (queryArg) => ({
          url: `/staff/hotels/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Hotels'],
      }),
      listSeasons: build.query<ListSeasonsApiResponse, ListSeasonsApiArg>({
        query: (queryArg) => ({
          url: `/staff/seasons`,
          params: {
            packageId: queryArg.packageId,
          },
        }),
        providesTags: ['Packages'],
      }),
      createSeason: build.mutation<CreateSeasonApiResponse, CreateSeasonApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/seasons`,
            method: 'POST',
            body: queryArg.seasonInput,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['Packages'],
        },
      ),
      getSeason: build.query<GetSeasonApiResponse, GetSeasonApiArg>({
        query: (queryArg) => ({
          url: `/staff/seasons/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Packages'],
      }),
      editSeason: build.mutation<EditSeasonApiResponse, EditSeasonApiArg>({
        query: (queryArg) => ({
          url: `/staff/seasons/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.seasonChanges,
        }),
        invalidatesTags: ['Packages'],
      }),
      deleteSeason: build.mutation<DeleteSeasonApiResponse, DeleteSeasonApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/seasons/${encodeURIComponent(String(queryArg.id))}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['Packages'],
        },
      ),
      listReels: build.query<ListReelsApiResponse, ListReelsApiArg>({
        query: (queryArg) => ({
          url: `/reels`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Reels', 'Packages'],
      }),
      listStaffReels: build.query<
        ListStaffReelsApiResponse,
        ListStaffReelsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reels`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Reels', 'Packages'],
      }),
      createReel: build.mutation<CreateReelApiResponse, CreateReelApiArg>({
        query: (queryArg) => ({
          url: `/staff/reels`,
          method: 'POST',
          body: queryArg.reelInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Reels'],
      }),
      getReel: build.query<GetReelApiResponse, GetReelApiArg>({
        query: (queryArg) => ({
          url: `/staff/reels/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Reels', 'Packages'],
      }),
      updateReel: build.mutation<UpdateReelApiResponse, UpdateReelApiArg>({
        query: (queryArg) => ({
          url: `/staff/reels/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.reelInput,
        }),
        invalidatesTags: ['Reels'],
      }),
      editReel: build.mutation<EditReelApiResponse, EditReelApiArg>({
        query: (queryArg) => ({
          url: `/staff/reels/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.reelChanges,
        }),
        invalidatesTags: ['Reels'],
      }),
      deleteReel: build.mutation<DeleteReelApiResponse, DeleteReelApiArg>({
        query: (queryArg) => ({
          url: `/staff/reels/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Reels'],
      }),
      listWishlist: build.query<ListWishlistApiResponse, ListWishlistApiArg>({
        query: () => ({ url: `/me/wishlist` }),
        providesTags: ['Wishlist', 'Packages'],
      }),
      addToWishlist: build.mutation<
        AddToWishlistApiResponse,
        AddToWishlistApiArg
      >({
        query: (queryArg) => ({
          url: `/me/wishlist/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['Wishlist'],
      }),
      removeFromWishlist: build.mutation<
        RemoveFromWishlistApiResponse,
        RemoveFromWishlistApiArg
      >({
        query: (queryArg) => ({
          url: `/me/wishlist/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Wishlist'],
      }),
      getChatSummary: build.query<
        GetChatSummaryApiResponse,
        GetChatSummaryApiArg
      >({
        query: () => ({ url: `/chat` }),
        providesTags: ['Chat'],
      }),
      listChatMessages: build.query<
        ListChatMessagesApiResponse,
        ListChatMessagesApiArg
      >({
        query: (queryArg) => ({
          url: `/chat/messages`,
          params: {
            cursor: queryArg.cursor,
            beforeSequenceNumber: queryArg.beforeSequenceNumber,
            afterSequenceNumber: queryArg.afterSequenceNumber,
          },
        }),
        providesTags: ['Chat'],
      }),
      markChatRead: build.mutation<MarkChatReadApiResponse, MarkChatReadApiArg>(
        {
          query: (queryArg) => ({
            url: `/chat/read`,
            method: 'POST',
            body: queryArg.readReceipt,
          }),
          invalidatesTags: ['Chat'],
        },
      ),
      listStaffChats: build.query<
        ListStaffChatsApiResponse,
        ListStaffChatsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/chats`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Chat'],
      }),
      getStaffChat: build.query<GetStaffChatApiResponse, GetStaffChatApiArg>({
        query: (queryArg) => ({
          url: `/staff/chats/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Chat', 'Bookings'],
      }),
      listStaffChatMessages: build.query<
        ListStaffChatMessagesApiResponse,
        ListStaffChatMessagesApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/chats/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            cursor: queryArg.cursor,
            beforeSequenceNumber: queryArg.beforeSequenceNumber,
            afterSequenceNumber: queryArg.afterSequenceNumber,
          },
        }),
        providesTags: ['Chat'],
      }),
      markStaffChatRead: build.mutation<
        MarkStaffChatReadApiResponse,
        MarkStaffChatReadApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/chats/${encodeURIComponent(String(queryArg.id))}/read`,
          method: 'POST',
          body: queryArg.readReceipt,
        }),
        invalidatesTags: ['Chat'],
      }),
      markStaffChatAnswered: build.mutation<
        MarkStaffChatAnsweredApiResponse,
        MarkStaffChatAnsweredApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/chats/${encodeURIComponent(String(queryArg.id))}/answered`,
          method: 'POST',
          body: queryArg.readReceipt,
        }),
        invalidatesTags: ['Chat'],
      }),
      getReviewSummary: build.query<
        GetReviewSummaryApiResponse,
        GetReviewSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/packages/${encodeURIComponent(String(queryArg.id))}/review-summary`,
        }),
        providesTags: ['Reviews', 'Bookings'],
      }),
      listReviews: build.query<ListReviewsApiResponse, ListReviewsApiArg>({
        query: (queryArg) => ({
          url: `/packages/${encodeURIComponent(String(queryArg.id))}/reviews`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Reviews'],
      }),
      getBookingReview: build.query<
        GetBookingReviewApiResponse,
        GetBookingReviewApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/review`,
        }),
        providesTags: ['Reviews', 'Bookings'],
      }),
      createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>(
        {
          query: (queryArg) => ({
            url: `/bookings/${encodeURIComponent(String(queryArg.id))}/review`,
            method: 'POST',
            body: queryArg.reviewRequest,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['Reviews', 'Packages'],
        },
      ),
      markReviewHelpful: build.mutation<
        MarkReviewHelpfulApiResponse,
        MarkReviewHelpfulApiArg
      >({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.id))}/helpful`,
          method: 'PUT',
        }),
        invalidatesTags: ['Reviews'],
      }),
      unmarkReviewHelpful: build.mutation<
        UnmarkReviewHelpfulApiResponse,
        UnmarkReviewHelpfulApiArg
      >({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.id))}/helpful`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Reviews'],
      }),
      reportReview: build.mutation<ReportReviewApiResponse, ReportReviewApiArg>(
        {
          query: (queryArg) => ({
            url: `/reviews/${encodeURIComponent(String(queryArg.id))}/reports`,
            method: 'POST',
            body: queryArg.reportRequest,
          }),
          invalidatesTags: ['Reviews'],
        },
      ),
      listHiddenAuthors: build.query<
        ListHiddenAuthorsApiResponse,
        ListHiddenAuthorsApiArg
      >({
        query: () => ({ url: `/me/hidden-authors` }),
        providesTags: ['Reviews'],
      }),
      hideReviewAuthor: build.mutation<
        HideReviewAuthorApiResponse,
        HideReviewAuthorApiArg
      >({
        query: (queryArg) => ({
          url: `/me/hidden-authors`,
          method: 'POST',
          body: queryArg.hideAuthorRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Reviews'],
      }),
      unhideReviewAuthor: build.mutation<
        UnhideReviewAuthorApiResponse,
        UnhideReviewAuthorApiArg
      >({
        query: (queryArg) => ({
          url: `/me/hidden-authors/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Reviews'],
      }),
      listStaffReviews: build.query<
        ListStaffReviewsApiResponse,
        ListStaffReviewsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reviews`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Reviews'],
      }),
      moderateReview: build.mutation<
        ModerateReviewApiResponse,
        ModerateReviewApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reviews/${encodeURIComponent(String(queryArg.id))}/moderation`,
          method: 'POST',
          body: queryArg.moderationRequest,
        }),
        invalidatesTags: ['Reviews', 'Packages'],
      }),
      replyToReview: build.mutation<
        ReplyToReviewApiResponse,
        ReplyToReviewApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reviews/${encodeURIComponent(String(queryArg.id))}/reply`,
          method: 'PUT',
          body: queryArg.replyRequest,
        }),
        invalidatesTags: ['Reviews'],
      }),
      editReviewReply: build.mutation<
        EditReviewReplyApiResponse,
        EditReviewReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reviews/${encodeURIComponent(String(queryArg.id))}/reply`,
          method: 'PATCH',
          body: queryArg.replyChanges,
        }),
        invalidatesTags: ['Reviews'],
      }),
      deleteReviewReply: build.mutation<
        DeleteReviewReplyApiResponse,
        DeleteReviewReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reviews/${encodeURIComponent(String(queryArg.id))}/reply`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Reviews'],
      }),
      getDeletionPreview: build.query<
        GetDeletionPreviewApiResponse,
        GetDeletionPreviewApiArg
      >({
        query: () => ({ url: `/me/deletion` }),
        providesTags: ['Me', 'Bookings', 'Staff'],
      }),
      withdrawDeletion: build.mutation<
        WithdrawDeletionApiResponse,
        WithdrawDeletionApiArg
      >({
        query: () => ({ url: `/me/deletion`, method: 'DELETE' }),
        invalidatesTags: ['Me'],
      }),
      getErasureStatus: build.query<
        GetErasureStatusApiResponse,
        GetErasureStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/erasures`,
          params: {
            userIds: queryArg.userIds,
          },
        }),
        providesTags: ['Staff'],
      }),
      listWebDeletionRequests: build.query<
        ListWebDeletionRequestsApiResponse,
        ListWebDeletionRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/deletion-requests`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Staff'],
      }),
      confirmWebDeletionRequest: build.mutation<
        ConfirmWebDeletionRequestApiResponse,
        ConfirmWebDeletionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/deletion-requests/${encodeURIComponent(String(queryArg.id))}/confirm`,
          method: 'POST',
        }),
        invalidatesTags: ['Staff'],
      }),
      dismissWebDeletionRequest: build.mutation<
        DismissWebDeletionRequestApiResponse,
        DismissWebDeletionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/deletion-requests/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Staff'],
      }),
      getTodaySummary: build.query<
        GetTodaySummaryApiResponse,
        GetTodaySummaryApiArg
      >({
        query: () => ({ url: `/staff/today` }),
        providesTags: [
          'Bookings',
          'Drivers',
          'Hotels',
          'Packages',
          'Reservations',
        ],
      }),
      listSchedule: build.query<ListScheduleApiResponse, ListScheduleApiArg>({
        query: (queryArg) => ({
          url: `/staff/schedule`,
          params: {
            scope: queryArg.scope,
            packageId: queryArg.packageId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Bookings', 'Packages'],
      }),
      getManifest: build.query<GetManifestApiResponse, GetManifestApiArg>({
        query: (queryArg) => ({
          url: `/staff/departures/${encodeURIComponent(String(queryArg.id))}/manifest`,
        }),
        providesTags: ['Bookings', 'Packages'],
      }),
      changeDepartureStatus: build.mutation<
        ChangeDepartureStatusApiResponse,
        ChangeDepartureStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures/${encodeURIComponent(String(queryArg.id))}/stage`,
          method: 'POST',
          body: queryArg.departureStatusChange,
        }),
        invalidatesTags: ['Bookings'],
      }),
      getBookingActivity: build.query<
        GetBookingActivityApiResponse,
        GetBookingActivityApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/activity`,
        }),
        providesTags: ['Bookings', 'Reviews'],
      }),
      getDaySheet: build.query<GetDaySheetApiResponse, GetDaySheetApiArg>({
        query: (queryArg) => ({
          url: `/staff/day-sheet`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: [
          'Advisories',
          'Bookings',
          'Drivers',
          'Hotels',
          'Reservations',
          'Vouchers',
        ],
      }),
      listUnreadyTrips: build.query<
        ListUnreadyTripsApiResponse,
        ListUnreadyTripsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/unready-trips`,
          params: {
            need: queryArg.need,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: [
          'Advisories',
          'Bookings',
          'Drivers',
          'Hotels',
          'Reservations',
        ],
      }),
      exportBookings: build.query<
        ExportBookingsApiResponse,
        ExportBookingsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/exports/bookings`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: [],
      }),
      exportPayments: build.query<
        ExportPaymentsApiResponse,
        ExportPaymentsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/exports/payments`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: [],
      }),
      getBookingMargin: build.query<
        GetBookingMarginApiResponse,
        GetBookingMarginApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/margin`,
        }),
        providesTags: ['Bookings', 'Operator', 'Reservations'],
      }),
      getMonthMargin: build.query<
        GetMonthMarginApiResponse,
        GetMonthMarginApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/margins`,
          params: {
            dateInMonth: queryArg.dateInMonth,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Bookings', 'Operator', 'Reservations'],
      }),
      listSupplierBalances: build.query<
        ListSupplierBalancesApiResponse,
        ListSupplierBalancesApiArg
      >({
        query: () => ({ url: `/staff/supplier-balances` }),
        providesTags: ['Drivers', 'Hotels', 'Reservations'],
      }),
      listUnpaidReservations: build.query<
        ListUnpaidReservationsApiResponse,
        ListUnpaidReservationsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/supplier-balances/${encodeURIComponent(String(queryArg.id))}/reservations`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Reservations'],
      }),
      listAuditEvents: build.query<
        ListAuditEventsApiResponse,
        ListAuditEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/audit-events`,
          params: {
            actorId: queryArg.actorId,
            kind: queryArg.kind,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: [
          'Advisories',
          'Bookings',
          'Chat',
          'Checklists',
          'Destinations',
          'Drivers',
          'Enquiries',
          'Hotels',
          'Me',
          'Operator',
          'Packages',
          'Reels',
          'Reservations',
          'Reviews',
          'Rewards',
          'Staff',
          'Vouchers',
          'Waitlist',
          'Weather',
          'Wishlist',
        ],
      }),
      listVouchers: build.query<ListVouchersApiResponse, ListVouchersApiArg>({
        query: () => ({ url: `/vouchers` }),
        providesTags: [
          'Vouchers',
          'Bookings',
          'Packages',
          'Advisories',
          'Operator',
        ],
      }),
      getVoucher: build.query<GetVoucherApiResponse, GetVoucherApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/voucher`,
        }),
        providesTags: [
          'Vouchers',
          'Bookings',
          'Packages',
          'Advisories',
          'Operator',
        ],
      }),
      acknowledgeVoucher: build.mutation<
        AcknowledgeVoucherApiResponse,
        AcknowledgeVoucherApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/voucher/acknowledgement`,
          method: 'PUT',
          body: queryArg.voucherAcknowledgement,
        }),
        invalidatesTags: ['Vouchers'],
      }),
      saveArrival: build.mutation<SaveArrivalApiResponse, SaveArrivalApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/arrival`,
          method: 'PUT',
          body: queryArg.arrivalInput,
        }),
        invalidatesTags: ['Vouchers', 'Reservations'],
      }),
      deleteArrival: build.mutation<
        DeleteArrivalApiResponse,
        DeleteArrivalApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/arrival`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Vouchers', 'Reservations'],
      }),
      getDepartureVoucher: build.query<
        GetDepartureVoucherApiResponse,
        GetDepartureVoucherApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures/${encodeURIComponent(String(queryArg.id))}/voucher`,
        }),
        providesTags: ['Vouchers'],
      }),
      saveDepartureVoucher: build.mutation<
        SaveDepartureVoucherApiResponse,
        SaveDepartureVoucherApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures/${encodeURIComponent(String(queryArg.id))}/voucher`,
          method: 'PUT',
          body: queryArg.voucherInput,
        }),
        invalidatesTags: ['Vouchers', 'Reservations'],
      }),
      editDepartureVoucher: build.mutation<
        EditDepartureVoucherApiResponse,
        EditDepartureVoucherApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures/${encodeURIComponent(String(queryArg.id))}/voucher`,
          method: 'PATCH',
          body: queryArg.voucherChanges,
        }),
        invalidatesTags: ['Vouchers', 'Reservations'],
      }),
      getVoucherOverride: build.query<
        GetVoucherOverrideApiResponse,
        GetVoucherOverrideApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/voucher-override`,
        }),
        providesTags: ['Vouchers', 'Bookings'],
      }),
      saveVoucherOverride: build.mutation<
        SaveVoucherOverrideApiResponse,
        SaveVoucherOverrideApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/voucher-override`,
          method: 'PUT',
          body: queryArg.voucherInput,
        }),
        invalidatesTags: ['Vouchers', 'Reservations'],
      }),
      editVoucherOverride: build.mutation<
        EditVoucherOverrideApiResponse,
        EditVoucherOverrideApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/voucher-override`,
          method: 'PATCH',
          body: queryArg.voucherChanges,
        }),
        invalidatesTags: ['Vouchers', 'Reservations'],
      }),
      listDrivers: build.query<ListDriversApiResponse, ListDriversApiArg>({
        query: (queryArg) => ({
          url: `/staff/drivers`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ['Drivers', 'Reservations'],
      }),
      createDriver: build.mutation<CreateDriverApiResponse, CreateDriverApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/drivers`,
            method: 'POST',
            body: queryArg.driverInput,
            headers: {
              'Idempotency-Key': queryArg['Idempotency-Key'],
            },
          }),
          invalidatesTags: ['Drivers'],
        },
      ),
      getDriver: build.query<GetDriverApiResponse, GetDriverApiArg>({
        query: (queryArg) => ({
          url: `/staff/drivers/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Drivers'],
      }),
      editDriver: build.mutation<EditDriverApiResponse, EditDriverApiArg>({
        query: (queryArg) => ({
          url: `/staff/drivers/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.driverChanges,
        }),
        invalidatesTags: ['Drivers', 'Vouchers', 'Reservations'],
      }),
      removeDriver: build.mutation<RemoveDriverApiResponse, RemoveDriverApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/drivers/${encodeURIComponent(String(queryArg.id))}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['Drivers'],
        },
      ),
      getBookingReservations: build.query<
        GetBookingReservationsApiResponse,
        GetBookingReservationsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/reservations`,
        }),
        providesTags: [
          'Reservations',
          'Bookings',
          'Advisories',
          'Drivers',
          'Hotels',
          'Me',
        ],
      }),
      getDepartureReservations: build.query<
        GetDepartureReservationsApiResponse,
        GetDepartureReservationsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures/${encodeURIComponent(String(queryArg.id))}/reservations`,
        }),
        providesTags: [
          'Reservations',
          'Bookings',
          'Advisories',
          'Drivers',
          'Hotels',
          'Me',
        ],
      }),
      createReservations: build.mutation<
        CreateReservationsApiResponse,
        CreateReservationsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reservations`,
          method: 'POST',
          body: queryArg.reservationBatch,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Reservations', 'Vouchers'],
      }),
      confirmReservations: build.mutation<
        ConfirmReservationsApiResponse,
        ConfirmReservationsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reservations/confirm`,
          method: 'POST',
          body: queryArg.reservationConfirmation,
        }),
        invalidatesTags: ['Reservations', 'Vouchers'],
      }),
      editReservation: build.mutation<
        EditReservationApiResponse,
        EditReservationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reservations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.reservationChanges,
        }),
        invalidatesTags: ['Reservations', 'Vouchers'],
      }),
      editReservationCost: build.mutation<
        EditReservationCostApiResponse,
        EditReservationCostApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reservations/${encodeURIComponent(String(queryArg.id))}/cost`,
          method: 'PATCH',
          body: queryArg.reservationCostChanges,
        }),
        invalidatesTags: ['Reservations'],
      }),
      listAdvisories: build.query<
        ListAdvisoriesApiResponse,
        ListAdvisoriesApiArg
      >({
        query: () => ({ url: `/advisories` }),
        providesTags: ['Advisories'],
      }),
      getBookingAdvisories: build.query<
        GetBookingAdvisoriesApiResponse,
        GetBookingAdvisoriesApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/advisories`,
        }),
        providesTags: ['Advisories', 'Bookings'],
      }),
      listStaffAdvisories: build.query<
        ListStaffAdvisoriesApiResponse,
        ListStaffAdvisoriesApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/advisories`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Advisories', 'Bookings'],
      }),
      createAdvisory: build.mutation<
        CreateAdvisoryApiResponse,
        CreateAdvisoryApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/advisories`,
          method: 'POST',
          body: queryArg.advisoryInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Advisories', 'Packages'],
      }),
      getStaffAdvisory: build.query<
        GetStaffAdvisoryApiResponse,
        GetStaffAdvisoryApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/advisories/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Advisories', 'Bookings'],
      }),
      updateAdvisory: build.mutation<
        UpdateAdvisoryApiResponse,
        UpdateAdvisoryApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/advisories/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.advisoryInput,
        }),
        invalidatesTags: ['Advisories', 'Packages'],
      }),
      editAdvisory: build.mutation<EditAdvisoryApiResponse, EditAdvisoryApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/advisories/${encodeURIComponent(String(queryArg.id))}`,
            method: 'PATCH',
            body: queryArg.advisoryChanges,
          }),
          invalidatesTags: ['Advisories', 'Packages'],
        },
      ),
      getClosurePreview: build.query<
        GetClosurePreviewApiResponse,
        GetClosurePreviewApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/closure-preview`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            destinationId: queryArg.destinationId,
          },
        }),
        providesTags: ['Bookings'],
      }),
      liftAdvisory: build.mutation<LiftAdvisoryApiResponse, LiftAdvisoryApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/advisories/${encodeURIComponent(String(queryArg.id))}/lift`,
            method: 'POST',
          }),
          invalidatesTags: ['Advisories', 'Packages'],
        },
      ),
      listClosureBookings: build.query<
        ListClosureBookingsApiResponse,
        ListClosureBookingsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/advisories/${encodeURIComponent(String(queryArg.id))}/bookings`,
          params: {
            answer: queryArg.answer,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Advisories', 'Bookings'],
      }),
      listClosedDays: build.query<
        ListClosedDaysApiResponse,
        ListClosedDaysApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/advisories/${encodeURIComponent(String(queryArg.id))}/closed-days`,
        }),
        providesTags: ['Advisories', 'Bookings'],
      }),
      substituteDay: build.mutation<
        SubstituteDayApiResponse,
        SubstituteDayApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/advisories/${encodeURIComponent(String(queryArg.id))}/substitution`,
          method: 'POST',
          body: queryArg.daySubstitution,
        }),
        invalidatesTags: ['Advisories', 'Bookings', 'Vouchers'],
      }),
      getRescheduleOptions: build.query<
        GetRescheduleOptionsApiResponse,
        GetRescheduleOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/reschedule-options`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['Bookings', 'Packages'],
      }),
      rescheduleBooking: build.mutation<
        RescheduleBookingApiResponse,
        RescheduleBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/reschedule`,
          method: 'POST',
          body: queryArg.rescheduleRequest,
        }),
        invalidatesTags: ['Bookings', 'Packages'],
      }),
      getChangeOptions: build.query<
        GetChangeOptionsApiResponse,
        GetChangeOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/change-options`,
        }),
        providesTags: ['Bookings'],
      }),
      previewAddOns: build.query<PreviewAddOnsApiResponse, PreviewAddOnsApiArg>(
        {
          query: (queryArg) => ({
            url: `/bookings/${encodeURIComponent(String(queryArg.id))}/add-on-preview`,
            params: {
              addOns: queryArg.addOns,
            },
          }),
          providesTags: ['Bookings'],
        },
      ),
      addAddOns: build.mutation<AddAddOnsApiResponse, AddAddOnsApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/add-ons`,
          method: 'POST',
          body: queryArg.addOnRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Bookings', 'Vouchers'],
      }),
      correctNames: build.mutation<CorrectNamesApiResponse, CorrectNamesApiArg>(
        {
          query: (queryArg) => ({
            url: `/bookings/${encodeURIComponent(String(queryArg.id))}/names`,
            method: 'PATCH',
            body: queryArg.nameCorrection,
          }),
          invalidatesTags: ['Bookings', 'Checklists', 'Vouchers'],
        },
      ),
      previewChange: build.query<PreviewChangeApiResponse, PreviewChangeApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/change-preview`,
            params: {
              travellers: queryArg.travellers,
              tierId: queryArg.tierId,
              roomCount: queryArg.roomCount,
              children: queryArg.children,
              addOns: queryArg.addOns,
              adjustments: queryArg.adjustments,
              waiveFee: queryArg.waiveFee,
            },
          }),
          providesTags: ['Bookings'],
        },
      ),
      changeBooking: build.mutation<
        ChangeBookingApiResponse,
        ChangeBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/changes`,
          method: 'POST',
          body: queryArg.bookingChange,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Bookings', 'Checklists', 'Vouchers'],
      }),
      editPaymentTerms: build.mutation<
        EditPaymentTermsApiResponse,
        EditPaymentTermsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/terms`,
          method: 'PATCH',
          body: queryArg.paymentTermsChanges,
        }),
        invalidatesTags: ['Bookings', 'Vouchers'],
      }),
      listChecklists: build.query<
        ListChecklistsApiResponse,
        ListChecklistsApiArg
      >({
        query: () => ({ url: `/checklists` }),
        providesTags: ['Checklists', 'Bookings', 'Packages'],
      }),
      getChecklist: build.query<GetChecklistApiResponse, GetChecklistApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/checklist`,
        }),
        providesTags: ['Checklists', 'Bookings', 'Packages'],
      }),
      updateChecklistItem: build.mutation<
        UpdateChecklistItemApiResponse,
        UpdateChecklistItemApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/checklist`,
          method: 'PATCH',
          body: queryArg.checklistItemUpdate,
        }),
        invalidatesTags: ['Checklists'],
      }),
      listDepartureReadiness: build.query<
        ListDepartureReadinessApiResponse,
        ListDepartureReadinessApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/departures/${encodeURIComponent(String(queryArg.id))}/readiness`,
        }),
        providesTags: [
          'Checklists',
          'Vouchers',
          'Bookings',
          'Packages',
          'Advisories',
        ],
      }),
      listWaitlistEntries: build.query<
        ListWaitlistEntriesApiResponse,
        ListWaitlistEntriesApiArg
      >({
        query: () => ({ url: `/waitlist` }),
        providesTags: ['Waitlist', 'Bookings', 'Packages'],
      }),
      joinWaitlist: build.mutation<JoinWaitlistApiResponse, JoinWaitlistApiArg>(
        {
          query: (queryArg) => ({
            url: `/waitlist/${encodeURIComponent(String(queryArg.departureId))}`,
            method: 'PUT',
            body: queryArg.waitlistRequest,
          }),
          invalidatesTags: ['Waitlist'],
        },
      ),
      leaveWaitlist: build.mutation<
        LeaveWaitlistApiResponse,
        LeaveWaitlistApiArg
      >({
        query: (queryArg) => ({
          url: `/waitlist/${encodeURIComponent(String(queryArg.departureId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Waitlist'],
      }),
      joinDayWaitlist: build.mutation<
        JoinDayWaitlistApiResponse,
        JoinDayWaitlistApiArg
      >({
        query: (queryArg) => ({
          url: `/waitlist/${encodeURIComponent(String(queryArg.packageId))}/days/${encodeURIComponent(String(queryArg.startDate))}`,
          method: 'PUT',
          body: queryArg.waitlistRequest,
        }),
        invalidatesTags: ['Waitlist'],
      }),
      leaveDayWaitlist: build.mutation<
        LeaveDayWaitlistApiResponse,
        LeaveDayWaitlistApiArg
      >({
        query: (queryArg) => ({
          url: `/waitlist/${encodeURIComponent(String(queryArg.packageId))}/days/${encodeURIComponent(String(queryArg.startDate))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Waitlist'],
      }),
      submitEnquiry: build.mutation<
        SubmitEnquiryApiResponse,
        SubmitEnquiryApiArg
      >({
        query: (queryArg) => ({
          url: `/enquiries`,
          method: 'POST',
          body: queryArg.enquiryRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: [],
      }),
      listEnquiries: build.query<ListEnquiriesApiResponse, ListEnquiriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/enquiries`,
            params: {
              filter: queryArg.filter,
              search: queryArg.search,
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ['Enquiries'],
        },
      ),
      createStaffEnquiry: build.mutation<
        CreateStaffEnquiryApiResponse,
        CreateStaffEnquiryApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/enquiries`,
          method: 'POST',
          body: queryArg.enquiryInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Enquiries'],
      }),
      getEnquiryCounts: build.query<
        GetEnquiryCountsApiResponse,
        GetEnquiryCountsApiArg
      >({
        query: () => ({ url: `/staff/enquiry-counts` }),
        providesTags: ['Enquiries'],
      }),
      getEnquiry: build.query<GetEnquiryApiResponse, GetEnquiryApiArg>({
        query: (queryArg) => ({
          url: `/staff/enquiries/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Enquiries'],
      }),
      editEnquiry: build.mutation<EditEnquiryApiResponse, EditEnquiryApiArg>({
        query: (queryArg) => ({
          url: `/staff/enquiries/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.enquiryChanges,
        }),
        invalidatesTags: ['Enquiries'],
      }),
      previewQuotation: build.query<
        PreviewQuotationApiResponse,
        PreviewQuotationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/quotation-preview`,
          params: {
            departureId: queryArg.departureId,
            packageId: queryArg.packageId,
            startDate: queryArg.startDate,
            travellers: queryArg.travellers,
            roomCount: queryArg.roomCount,
            children: queryArg.children,
            options: queryArg.options,
            dayCount: queryArg.dayCount,
            advancePaise: queryArg.advancePaise,
            balanceDueDate: queryArg.balanceDueDate,
            validUntil: queryArg.validUntil,
          },
        }),
        providesTags: ['Packages'],
      }),
      createQuotation: build.mutation<
        CreateQuotationApiResponse,
        CreateQuotationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/enquiries/${encodeURIComponent(String(queryArg.id))}/quotations`,
          method: 'POST',
          body: queryArg.quotationInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Enquiries'],
      }),
      listQuotations: build.query<
        ListQuotationsApiResponse,
        ListQuotationsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/quotations`,
          params: {
            enquiryId: queryArg.enquiryId,
            search: queryArg.search,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Enquiries', 'Bookings'],
      }),
      getQuotation: build.query<GetQuotationApiResponse, GetQuotationApiArg>({
        query: (queryArg) => ({
          url: `/staff/quotations/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Enquiries'],
      }),
      reviseQuotation: build.mutation<
        ReviseQuotationApiResponse,
        ReviseQuotationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/quotations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.quotationRevision,
        }),
        invalidatesTags: ['Enquiries'],
      }),
      acceptQuotation: build.mutation<
        AcceptQuotationApiResponse,
        AcceptQuotationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/quotations/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: 'POST',
          body: queryArg.staffAcceptance,
        }),
        invalidatesTags: ['Enquiries', 'Bookings'],
      }),
      withdrawQuotation: build.mutation<
        WithdrawQuotationApiResponse,
        WithdrawQuotationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/quotations/${encodeURIComponent(String(queryArg.id))}/withdraw`,
          method: 'POST',
        }),
        invalidatesTags: ['Enquiries'],
      }),
      listMyQuotations: build.query<
        ListMyQuotationsApiResponse,
        ListMyQuotationsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/quotations`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Enquiries', 'Bookings'],
      }),
      issuePageLink: build.mutation<
        IssuePageLinkApiResponse,
        IssuePageLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/bookings/${encodeURIComponent(String(queryArg.id))}/page-link`,
          method: 'POST',
          body: queryArg.pageLinkRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Bookings'],
      }),
      claimBooking: build.mutation<ClaimBookingApiResponse, ClaimBookingApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/booking-claims`,
            method: 'POST',
            body: queryArg.bookingClaim,
          }),
          invalidatesTags: ['Bookings', 'Vouchers', 'Checklists'],
        },
      ),
      readBatch: build.mutation<ReadBatchApiResponse, ReadBatchApiArg>({
        query: (queryArg) => ({
          url: `/batch-reads`,
          method: 'POST',
          body: queryArg.batchRequest,
        }),
        invalidatesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = {
  token: string;
};
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type ListPackagesApiResponse = /** status 200 Success */ PackagePage;
export type ListPackagesApiArg = {
  /** A phrase such as "honeymoon under 20k in march". Its filters apply together with the other parameters, and `sort` overrides its order. */
  search?: string;
  /** An alias of `search`. */
  q?: string;
  category?: Category;
  destinationId?: string;
  featured?: boolean;
  dealOnly?: boolean;
  /** Per person, after an active deal. */
  minPricePaise?: number;
  /** Per person, after an active deal. */
  maxPricePaise?: number;
  minDays?: number;
  maxDays?: number;
  minStartDate?: string;
  maxStartDate?: string;
  /** For `travellers` adults, at the first tier's list prices. */
  budgetPaise?: number;
  /** Used with `budgetPaise`; 1 if absent. */
  travellers?: number;
  /** If absent, `price_asc` with a budget and otherwise `recommended`. */
  sort?: PackageSort;
  cursor?: string;
};
export type GetPackageApiResponse = /** status 200 Success */ TravelPackage;
export type GetPackageApiArg = {
  id: string;
};
export type ListCategoriesApiResponse = /** status 200 Success */ {
  items: CategorySummary[];
  nextCursor: string | null;
};
export type ListCategoriesApiArg = void;
export type ListDestinationsApiResponse = /** status 200 Success */ {
  items: Destination[];
  nextCursor: string | null;
};
export type ListDestinationsApiArg = void;
export type ListStaffPackagesApiResponse = /** status 200 Success */ {
  items: PackageSummary[];
  nextCursor: string | null;
};
export type ListStaffPackagesApiArg = {
  search?: string;
  active?: boolean;
  cursor?: string;
};
export type CreatePackageApiResponse = /** status 201 Success */ TravelPackage;
export type CreatePackageApiArg = {
  'Idempotency-Key'?: string;
  packageInput: PackageInput;
};
export type GetEditablePackageApiResponse =
  /** status 200 Success */ EditablePackage;
export type GetEditablePackageApiArg = {
  id: string;
};
export type UpdatePackageApiResponse = /** status 200 Success */ TravelPackage;
export type UpdatePackageApiArg = {
  id: string;
  packageInput: PackageInput;
};
export type EditPackageApiResponse = /** status 200 Success */ TravelPackage;
export type EditPackageApiArg = {
  id: string;
  packageChanges: PackageChanges;
};
export type DeletePackageApiResponse = unknown;
export type DeletePackageApiArg = {
  id: string;
};
export type PreviewPackageApiResponse = /** status 200 Success */ TravelPackage;
export type PreviewPackageApiArg = {
  id: string;
};
export type DuplicatePackageApiResponse =
  /** status 201 Success */ TravelPackage;
export type DuplicatePackageApiArg = {
  id: string;
  'Idempotency-Key'?: string;
};
export type ListPackageDeparturesApiResponse = /** status 200 Success */ {
  items: EditableDeparture[];
  nextCursor: string | null;
};
export type ListPackageDeparturesApiArg = {
  id: string;
  period?: 'upcoming' | 'past';
  cursor?: string;
};
export type CreateDepartureApiResponse = /** status 201 Success */ Departure;
export type CreateDepartureApiArg = {
  'Idempotency-Key'?: string;
  departureInput: DepartureInput;
};
export type CreateWeeklyDeparturesApiResponse =
  /** status 201 Success */ WeeklyDepartures;
export type CreateWeeklyDeparturesApiArg = {
  'Idempotency-Key'?: string;
  weeklyDeparturesInput: WeeklyDeparturesInput;
};
export type GetEditableDepartureApiResponse =
  /** status 200 Success */ EditableDeparture;
export type GetEditableDepartureApiArg = {
  id: string;
};
export type UpdateDepartureApiResponse =
  /** status 200 Success */ EditableDeparture;
export type UpdateDepartureApiArg = {
  id: string;
  departureChanges: DepartureChanges;
};
export type DeleteDepartureApiResponse = unknown;
export type DeleteDepartureApiArg = {
  id: string;
};
export type CreateDestinationApiResponse =
  /** status 201 Success */ Destination;
export type CreateDestinationApiArg = {
  'Idempotency-Key'?: string;
  destinationInput: DestinationInput;
};
export type UpdateDestinationApiResponse =
  /** status 200 Success */ Destination;
export type UpdateDestinationApiArg = {
  id: string;
  destinationChanges: DestinationChanges;
};
export type DeleteDestinationApiResponse = unknown;
export type DeleteDestinationApiArg = {
  id: string;
};
export type SignInApiResponse = /** status 200 Success */ SignInResult;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type ExchangeGoogleCodeApiResponse =
  /** status 200 Success */ GoogleToken;
export type ExchangeGoogleCodeApiArg = {
  googleCodeRequest: GoogleCodeRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetMeApiResponse = /** status 200 Success */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Success */ User;
export type UpdateMeApiArg = {
  userChanges: UserChanges;
};
export type RequestDeletionApiResponse = /** status 200 Success */ User;
export type RequestDeletionApiArg = void;
export type SearchTravellersApiResponse = /** status 200 Success */ {
  items: Contact[];
  nextCursor: string | null;
};
export type SearchTravellersApiArg = {
  search?: string;
  cursor?: string;
};
export type ListStaffMembersApiResponse = /** status 200 Success */ {
  items: StaffMember[];
  nextCursor: string | null;
};
export type ListStaffMembersApiArg = void;
export type GrantStaffApiResponse = unknown;
export type GrantStaffApiArg = {
  staffGrant: StaffGrant;
};
export type UpdateStaffMemberApiResponse = unknown;
export type UpdateStaffMemberApiArg = {
  id: string;
  staffMemberChanges: StaffMemberChanges;
};
export type RevokeStaffApiResponse = unknown;
export type RevokeStaffApiArg = {
  id: string;
};
export type GetOperatorApiResponse = /** status 200 Success */ Operator;
export type GetOperatorApiArg = void;
export type UpdateOperatorApiResponse = /** status 200 Success */ Operator;
export type UpdateOperatorApiArg = {
  operatorChanges: OperatorChanges;
};
export type UploadImageApiResponse = /** status 201 Success */ StoredImage;
export type UploadImageApiArg = {
  'Idempotency-Key'?: string;
  body: {
    file: Blob;
  };
};
export type UploadVideoApiResponse = /** status 201 Success */ Video;
export type UploadVideoApiArg = {
  'Idempotency-Key'?: string;
  body: {
    file: Blob;
  };
};
export type GetQuoteApiResponse = /** status 200 Success */ Quote;
export type GetQuoteApiArg = {
  departureId?: string;
  packageId?: string;
  /** In place of `departureId`: a private trip of the package on this date. */
  startDate?: string;
  travellers: number;
  tierId?: string;
  roomCount?: number;
  children?: Child[];
  addOns?: AddOnChoice[];
};
export type CreateBookingApiResponse = /** status 201 Success */ Booking;
export type CreateBookingApiArg = {
  'Idempotency-Key'?: string;
  bookingRequest: BookingRequest;
};
export type ListBookingsApiResponse = /** status 200 Success */ {
  items: Booking[];
  nextCursor: string | null;
};
export type ListBookingsApiArg = {
  cursor?: string;
};
export type GetBookingApiResponse = /** status 200 Success */ Booking;
export type GetBookingApiArg = {
  id: string;
};
export type ListStaffBookingsApiResponse = /** status 200 Success */ {
  items: Booking[];
  nextCursor: string | null;
};
export type ListStaffBookingsApiArg = {
  /** Part of a traveller's name, the phone or the code. One letter or two digits are ignored. */
  search?: string;
  filter?: BookingFilter;
  cursor?: string;
};
export type CreateStaffBookingApiResponse = /** status 201 Success */ Booking;
export type CreateStaffBookingApiArg = {
  'Idempotency-Key'?: string;
  staffBookingRequest: StaffBookingRequest;
};
export type CountStaffBookingsApiResponse =
  /** status 200 Success */ BookingCounts;
export type CountStaffBookingsApiArg = {
  /** Part of a traveller's name, the phone or the code. One letter or two digits are ignored. */
  search?: string;
};
export type GetStaffQuoteApiResponse = /** status 200 Success */ Quote;
export type GetStaffQuoteApiArg = {
  departureId?: string;
  packageId?: string;
  /** In place of `departureId`: a private trip of the package on this date. */
  startDate?: string;
  travellers: number;
  tierId?: string;
  roomCount?: number;
  children?: Child[];
  addOns?: AddOnChoice[];
  agreedTotalPaise?: number;
  advancePaise?: number;
  balanceDueDate?: string;
};
export type CorrectBookingApiResponse = /** status 200 Success */ Booking;
export type CorrectBookingApiArg = {
  id: string;
  bookingCorrection: BookingCorrection;
};
export type ChangeBookingStatusApiResponse = /** status 200 Success */ Booking;
export type ChangeBookingStatusApiArg = {
  id: string;
  statusChangeRequest: StatusChangeRequest;
};
export type UndoBookingStatusApiResponse = /** status 200 Success */ Booking;
export type UndoBookingStatusApiArg = {
  id: string;
  statusUndo: StatusUndo;
};
export type CountOutdatedBookingsApiResponse = /** status 200 Success */ {
  bookingCount: number;
};
export type CountOutdatedBookingsApiArg = {
  id: string;
};
export type ApplyPackageToBookingsApiResponse = /** status 200 Success */ {
  bookingCount: number;
};
export type ApplyPackageToBookingsApiArg = {
  id: string;
};
export type GetCalendarApiResponse = /** status 200 Success */ PackageCalendar;
export type GetCalendarApiArg = {
  id: string;
  travellers: number;
  tierId?: string;
  roomCount?: number;
  children?: Child[];
  addOns?: AddOnChoice[];
  /** `YYYY-MM`. A month outside `firstMonth` to `lastMonth` gives the nearest one inside. */
  month?: string;
};
export type GetStaffCalendarApiResponse =
  /** status 200 Success */ PackageCalendar;
export type GetStaffCalendarApiArg = {
  id: string;
  travellers: number;
  tierId?: string;
  roomCount?: number;
  children?: Child[];
  addOns?: AddOnChoice[];
  /** `YYYY-MM`. A month outside `firstMonth` to `lastMonth` gives the nearest one inside. */
  month?: string;
};
export type GetPaymentOptionsApiResponse =
  /** status 200 Success */ PaymentOptions;
export type GetPaymentOptionsApiArg = {
  id: string;
  /** Gives the offers for this part. */
  amountPaise?: number;
};
export type CreatePaymentApiResponse = /** status 201 Success */ Payment;
export type CreatePaymentApiArg = {
  'Idempotency-Key'?: string;
  paymentRequest: PaymentRequest;
};
export type GetPaymentApiResponse = /** status 200 Success */ PaymentOutcome;
export type GetPaymentApiArg = {
  id: string;
};
export type RecordPaymentApiResponse = /** status 201 Success */ Booking;
export type RecordPaymentApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  recordedPayment: RecordedPayment;
};
export type VoidPaymentApiResponse = /** status 200 Success */ Booking;
export type VoidPaymentApiArg = {
  id: string;
  paymentVoid: PaymentVoid;
};
export type CorrectPaymentApiResponse = /** status 200 Success */ Booking;
export type CorrectPaymentApiArg = {
  id: string;
  paymentCorrection: PaymentCorrection;
};
export type ResolveUnmatchedCaptureApiResponse = unknown;
export type ResolveUnmatchedCaptureApiArg = {
  id: string;
};
export type CreateSplitSharesApiResponse = /** status 201 Success */ {
  items: SplitShare[];
  nextCursor: string | null;
};
export type CreateSplitSharesApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  splitRequest: SplitRequest;
};
export type ListSplitSharesApiResponse = /** status 200 Success */ {
  items: SplitShare[];
  nextCursor: string | null;
};
export type ListSplitSharesApiArg = {
  id: string;
};
export type CreatePaymentLinkApiResponse = /** status 200 Success */ {
  url: string;
  amountPaise: number;
};
export type CreatePaymentLinkApiArg = {
  id: string;
  paymentLinkRequest: PaymentLinkRequest;
};
export type GetCancellationQuoteApiResponse =
  /** status 200 Success */ CancellationQuote;
export type GetCancellationQuoteApiArg = {
  id: string;
  cancelledBy?: CancellingParty;
};
export type CancelBookingApiResponse = /** status 200 Success */ Booking;
export type CancelBookingApiArg = {
  id: string;
  cancellationRequest: CancellationRequest;
};
export type CreateGoodwillRefundApiResponse = /** status 201 Success */ Booking;
export type CreateGoodwillRefundApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  goodwillRefund: GoodwillRefund;
};
export type ListRefundsApiResponse = /** status 200 Success */ {
  items: RefundQueueItem[];
  nextCursor: string | null;
};
export type ListRefundsApiArg = {
  queue?: RefundQueue;
  cursor?: string;
};
export type ApproveRefundApiResponse = unknown;
export type ApproveRefundApiArg = {
  id: string;
  refundApproval: RefundApproval;
};
export type RetryRefundApiResponse = unknown;
export type RetryRefundApiArg = {
  id: string;
};
export type PreviewManualReturnApiResponse =
  /** status 200 Success */ ManualReturnPreview;
export type PreviewManualReturnApiArg = {
  id: string;
};
export type RecordManualReturnApiResponse = unknown;
export type RecordManualReturnApiArg = {
  id: string;
  manualReturn: ManualReturn;
};
export type GetRewardsApiResponse = /** status 200 Success */ Rewards;
export type GetRewardsApiArg = void;
export type ListWalletEntriesApiResponse = /** status 200 Success */ {
  items: WalletEntry[];
  nextCursor: string | null;
};
export type ListWalletEntriesApiArg = {
  cursor?: string;
};
export type CreateCheckInApiResponse = /** status 201 Success */ User;
export type CreateCheckInApiArg = {
  'Idempotency-Key'?: string;
};
export type ListCheckInsApiResponse = /** status 200 Success */ {
  items: {
    date: string;
  }[];
  nextCursor: string | null;
};
export type ListCheckInsApiArg = {
  dateInMonth: string;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushRegistration: PushRegistration;
};
export type ListWeatherApiResponse = /** status 200 Success */ WeatherReport;
export type ListWeatherApiArg = void;
export type GetReceiptApiResponse = /** status 200 Success */ Blob;
export type GetReceiptApiArg = {
  id: string;
};
export type ListTaxDocumentsApiResponse = /** status 200 Success */ TaxOverview;
export type ListTaxDocumentsApiArg = {
  id: string;
};
export type GetTaxDocumentApiResponse = /** status 200 Success */ Blob;
export type GetTaxDocumentApiArg = {
  id: string;
};
export type ReplaceBillingApiResponse = /** status 200 Success */ TaxOverview;
export type ReplaceBillingApiArg = {
  id: string;
  billingChange: BillingChange;
};
export type IssueInvoiceApiResponse = /** status 201 Success */ TaxOverview;
export type IssueInvoiceApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  invoiceRequest: InvoiceRequest;
};
export type ExportTaxRegisterApiResponse = /** status 200 Success */ Blob;
export type ExportTaxRegisterApiArg = {
  startDate: string;
  endDate: string;
};
export type ListDealsApiResponse = /** status 200 Success */ {
  items: FlashDeal[];
  nextCursor: string | null;
};
export type ListDealsApiArg = {
  packageId?: string;
  /** `current` has the active and the scheduled deals. */
  period?: 'current' | 'past';
  cursor?: string;
};
export type CreateDealApiResponse = /** status 201 Success */ FlashDeal;
export type CreateDealApiArg = {
  'Idempotency-Key'?: string;
  dealInput: DealInput;
};
export type GetDealApiResponse = /** status 200 Success */ FlashDeal;
export type GetDealApiArg = {
  id: string;
};
export type UpdateDealApiResponse = /** status 200 Success */ FlashDeal;
export type UpdateDealApiArg = {
  id: string;
  dealInput: DealInput;
};
export type EditDealApiResponse = /** status 200 Success */ FlashDeal;
export type EditDealApiArg = {
  id: string;
  dealChanges: DealChanges;
};
export type EndDealApiResponse = unknown;
export type EndDealApiArg = {
  id: string;
};
export type ListHotelsApiResponse = /** status 200 Success */ {
  items: Hotel[];
  nextCursor: string | null;
};
export type ListHotelsApiArg = void;
export type CreateHotelApiResponse = /** status 201 Success */ Hotel;
export type CreateHotelApiArg = {
  'Idempotency-Key'?: string;
  hotelInput: HotelInput;
};
export type GetHotelApiResponse = /** status 200 Success */ Hotel;
export type GetHotelApiArg = {
  id: string;
};
export type EditHotelApiResponse = /** status 200 Success */ Hotel;
export type EditHotelApiArg = {
  id: string;
  hotelChanges: HotelChanges;
};
export type DeleteHotelApiResponse = unknown;
export type DeleteHotelApiArg = {
  id: string;
};
export type ListSeasonsApiResponse = /** status 200 Success */ {
  items: SeasonSummary[];
  nextCursor: string | null;
};
export type ListSeasonsApiArg = {
  packageId?: string;
};
export type CreateSeasonApiResponse = /** status 201 Success */ Season;
export type CreateSeasonApiArg = {
  'Idempotency-Key'?: string;
  seasonInput: SeasonInput;
};
export type GetSeasonApiResponse = /** status 200 Success */ Season;
export type GetSeasonApiArg = {
  id: string;
};
export type EditSeasonApiResponse = /** status 200 Success */ Season;
export type EditSeasonApiArg = {
  id: string;
  seasonChanges: SeasonChanges;
};
export type DeleteSeasonApiResponse = unknown;
export type DeleteSeasonApiArg = {
  id: string;
};
export type ListReelsApiResponse = /** status 200 Success */ {
  items: Reel[];
  nextCursor: string | null;
};
export type ListReelsApiArg = {
  cursor?: string;
};
export type ListStaffReelsApiResponse = /** status 200 Success */ {
  items: Reel[];
  nextCursor: string | null;
};
export type ListStaffReelsApiArg = {
  cursor?: string;
};
export type CreateReelApiResponse = /** status 201 Success */ Reel;
export type CreateReelApiArg = {
  'Idempotency-Key'?: string;
  reelInput: ReelInput;
};
export type GetReelApiResponse = /** status 200 Success */ EditableReel;
export type GetReelApiArg = {
  id: string;
};
export type UpdateReelApiResponse = /** status 200 Success */ Reel;
export type UpdateReelApiArg = {
  id: string;
  reelInput: ReelInput;
};
export type EditReelApiResponse = /** status 200 Success */ Reel;
export type EditReelApiArg = {
  id: string;
  reelChanges: ReelChanges;
};
export type DeleteReelApiResponse = unknown;
export type DeleteReelApiArg = {
  id: string;
};
export type ListWishlistApiResponse = /** status 200 Success */ {
  items: PackageSummary[];
  nextCursor: string | null;
};
export type ListWishlistApiArg = void;
export type AddToWishlistApiResponse = unknown;
export type AddToWishlistApiArg = {
  id: string;
};
export type RemoveFromWishlistApiResponse = unknown;
export type RemoveFromWishlistApiArg = {
  id: string;
};
export type GetChatSummaryApiResponse = /** status 200 Success */ ChatSummary;
export type GetChatSummaryApiArg = void;
export type ListChatMessagesApiResponse = /** status 200 Success */ {
  items: ChatMessage[];
  nextCursor: string | null;
};
export type ListChatMessagesApiArg = {
  cursor?: string;
  /** Lists only older messages, for a client that has no cursor. */
  beforeSequenceNumber?: number;
  /** Ends the list before this message, for a reconnect. */
  afterSequenceNumber?: number;
};
export type MarkChatReadApiResponse = unknown;
export type MarkChatReadApiArg = {
  readReceipt: ReadReceipt;
};
export type ListStaffChatsApiResponse = /** status 200 Success */ Inbox;
export type ListStaffChatsApiArg = {
  cursor?: string;
};
export type GetStaffChatApiResponse = /** status 200 Success */ ChatThread;
export type GetStaffChatApiArg = {
  id: string;
};
export type ListStaffChatMessagesApiResponse = /** status 200 Success */ {
  items: ChatMessage[];
  nextCursor: string | null;
};
export type ListStaffChatMessagesApiArg = {
  id: string;
  cursor?: string;
  /** Lists only older messages, for a client that has no cursor. */
  beforeSequenceNumber?: number;
  /** Ends the list before this message, for a reconnect. */
  afterSequenceNumber?: number;
};
export type MarkStaffChatReadApiResponse = unknown;
export type MarkStaffChatReadApiArg = {
  id: string;
  readReceipt: ReadReceipt;
};
export type MarkStaffChatAnsweredApiResponse = unknown;
export type MarkStaffChatAnsweredApiArg = {
  id: string;
  readReceipt: ReadReceipt;
};
export type GetReviewSummaryApiResponse =
  /** status 200 Success */ ReviewSummary;
export type GetReviewSummaryApiArg = {
  id: string;
};
export type ListReviewsApiResponse = /** status 200 Success */ {
  items: Review[];
  nextCursor: string | null;
};
export type ListReviewsApiArg = {
  id: string;
  cursor?: string;
};
export type GetBookingReviewApiResponse =
  /** status 200 Success */ BookingReview;
export type GetBookingReviewApiArg = {
  id: string;
};
export type CreateReviewApiResponse = /** status 201 Success */ OwnReview;
export type CreateReviewApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  reviewRequest: ReviewRequest;
};
export type MarkReviewHelpfulApiResponse = unknown;
export type MarkReviewHelpfulApiArg = {
  id: string;
};
export type UnmarkReviewHelpfulApiResponse = unknown;
export type UnmarkReviewHelpfulApiArg = {
  id: string;
};
export type ReportReviewApiResponse = unknown;
export type ReportReviewApiArg = {
  id: string;
  reportRequest: ReportRequest;
};
export type ListHiddenAuthorsApiResponse = /** status 200 Success */ {
  items: HiddenAuthor[];
  nextCursor: string | null;
};
export type ListHiddenAuthorsApiArg = void;
export type HideReviewAuthorApiResponse =
  /** status 201 Success */ HiddenAuthor;
export type HideReviewAuthorApiArg = {
  'Idempotency-Key'?: string;
  hideAuthorRequest: HideAuthorRequest;
};
export type UnhideReviewAuthorApiResponse = unknown;
export type UnhideReviewAuthorApiArg = {
  id: string;
};
export type ListStaffReviewsApiResponse =
  /** status 200 Success */ ModerationQueue;
export type ListStaffReviewsApiArg = {
  cursor?: string;
};
export type ModerateReviewApiResponse = unknown;
export type ModerateReviewApiArg = {
  id: string;
  moderationRequest: ModerationRequest;
};
export type ReplyToReviewApiResponse = unknown;
export type ReplyToReviewApiArg = {
  id: string;
  replyRequest: ReplyRequest;
};
export type EditReviewReplyApiResponse = unknown;
export type EditReviewReplyApiArg = {
  id: string;
  replyChanges: ReplyChanges;
};
export type DeleteReviewReplyApiResponse = unknown;
export type DeleteReviewReplyApiArg = {
  id: string;
};
export type GetDeletionPreviewApiResponse =
  /** status 200 Success */ DeletionPreview;
export type GetDeletionPreviewApiArg = void;
export type WithdrawDeletionApiResponse = /** status 200 Success */ User;
export type WithdrawDeletionApiArg = void;
export type GetErasureStatusApiResponse =
  /** status 200 Success */ ErasureStatus;
export type GetErasureStatusApiArg = {
  /** The users whom the phone holds data of, separated by commas. */
  userIds?: string;
};
export type ListWebDeletionRequestsApiResponse = /** status 200 Success */ {
  items: WebDeletionRequest[];
  nextCursor: string | null;
};
export type ListWebDeletionRequestsApiArg = {
  cursor?: string;
};
export type ConfirmWebDeletionRequestApiResponse = unknown;
export type ConfirmWebDeletionRequestApiArg = {
  id: string;
};
export type DismissWebDeletionRequestApiResponse = unknown;
export type DismissWebDeletionRequestApiArg = {
  id: string;
};
export type GetTodaySummaryApiResponse = /** status 200 Success */ TodaySummary;
export type GetTodaySummaryApiArg = void;
export type ListScheduleApiResponse = /** status 200 Success */ {
  items: ScheduledDeparture[];
  nextCursor: string | null;
};
export type ListScheduleApiArg = {
  /** `booked` omits the departures that nobody has booked. */
  scope?: 'all' | 'booked';
  packageId?: string;
  cursor?: string;
};
export type GetManifestApiResponse = /** status 200 Success */ Manifest;
export type GetManifestApiArg = {
  id: string;
};
export type ChangeDepartureStatusApiResponse =
  /** status 200 Success */ DepartureStatusResult;
export type ChangeDepartureStatusApiArg = {
  id: string;
  departureStatusChange: DepartureStatusChange;
};
export type GetBookingActivityApiResponse =
  /** status 200 Success */ BookingActivity;
export type GetBookingActivityApiArg = {
  id: string;
};
export type GetDaySheetApiResponse = /** status 200 Success */ DaySheet;
export type GetDaySheetApiArg = {
  date: string;
};
export type ListUnreadyTripsApiResponse = /** status 200 Success */ {
  items: UnreadyTrip[];
  nextCursor: string | null;
};
export type ListUnreadyTripsApiArg = {
  /** `review` is an outdated reservation that has not ended, however far ahead. */
  need: TripNeed;
  cursor?: string;
};
export type ExportBookingsApiResponse = /** status 200 Success */ Blob;
export type ExportBookingsApiArg = {
  startDate: string;
  endDate: string;
};
export type ExportPaymentsApiResponse = /** status 200 Success */ Blob;
export type ExportPaymentsApiArg = {
  startDate: string;
  endDate: string;
};
export type GetBookingMarginApiResponse =
  /** status 200 Success */ BookingMargin;
export type GetBookingMarginApiArg = {
  id: string;
};
export type GetMonthMarginApiResponse = /** status 200 Success */ MonthMargin;
export type GetMonthMarginApiArg = {
  dateInMonth: string;
  cursor?: string;
};
export type ListSupplierBalancesApiResponse = /** status 200 Success */ {
  items: SupplierBalance[];
  nextCursor: string | null;
};
export type ListSupplierBalancesApiArg = void;
export type ListUnpaidReservationsApiResponse = /** status 200 Success */ {
  items: UnpaidReservation[];
  nextCursor: string | null;
};
export type ListUnpaidReservationsApiArg = {
  id: string;
  cursor?: string;
};
export type ListAuditEventsApiResponse = /** status 200 Success */ {
  items: AuditLogEntry[];
  nextCursor: string | null;
};
export type ListAuditEventsApiArg = {
  actorId?: string;
  kind?: AuditKind;
  cursor?: string;
};
export type ListVouchersApiResponse = /** status 200 Success */ {
  items: Voucher[];
  nextCursor: string | null;
};
export type ListVouchersApiArg = void;
export type GetVoucherApiResponse = /** status 200 Success */ Voucher;
export type GetVoucherApiArg = {
  id: string;
};
export type AcknowledgeVoucherApiResponse = unknown;
export type AcknowledgeVoucherApiArg = {
  id: string;
  voucherAcknowledgement: VoucherAcknowledgement;
};
export type SaveArrivalApiResponse = unknown;
export type SaveArrivalApiArg = {
  id: string;
  arrivalInput: ArrivalInput;
};
export type DeleteArrivalApiResponse = unknown;
export type DeleteArrivalApiArg = {
  id: string;
};
export type GetDepartureVoucherApiResponse =
  /** status 200 Success */ VoucherDetails;
export type GetDepartureVoucherApiArg = {
  id: string;
};
export type SaveDepartureVoucherApiResponse =
  /** status 200 Success */ VoucherDetails;
export type SaveDepartureVoucherApiArg = {
  id: string;
  voucherInput: VoucherInput;
};
export type EditDepartureVoucherApiResponse =
  /** status 200 Success */ VoucherDetails;
export type EditDepartureVoucherApiArg = {
  id: string;
  voucherChanges: VoucherChanges;
};
export type GetVoucherOverrideApiResponse =
  /** status 200 Success */ VoucherOverride;
export type GetVoucherOverrideApiArg = {
  id: string;
};
export type SaveVoucherOverrideApiResponse =
  /** status 200 Success */ VoucherOverride;
export type SaveVoucherOverrideApiArg = {
  id: string;
  voucherInput: VoucherInput;
};
export type EditVoucherOverrideApiResponse =
  /** status 200 Success */ VoucherOverride;
export type EditVoucherOverrideApiArg = {
  id: string;
  voucherChanges: VoucherChanges;
};
export type ListDriversApiResponse = /** status 200 Success */ {
  items: ListedDriver[];
  nextCursor: string | null;
};
export type ListDriversApiArg = {
  /** The first day that `isBusy` covers. By default today. */
  startDate?: string;
  /** The last day that `isBusy` covers. By default `startDate`. */
  endDate?: string;
};
export type CreateDriverApiResponse = /** status 201 Success */ Driver;
export type CreateDriverApiArg = {
  'Idempotency-Key'?: string;
  driverInput: DriverInput;
};
export type GetDriverApiResponse = /** status 200 Success */ Driver;
export type GetDriverApiArg = {
  id: string;
};
export type EditDriverApiResponse = /** status 200 Success */ Driver;
export type EditDriverApiArg = {
  id: string;
  driverChanges: DriverChanges;
};
export type RemoveDriverApiResponse = unknown;
export type RemoveDriverApiArg = {
  id: string;
};
export type GetBookingReservationsApiResponse =
  /** status 200 Success */ TripReservations;
export type GetBookingReservationsApiArg = {
  id: string;
};
export type GetDepartureReservationsApiResponse =
  /** status 200 Success */ TripReservations;
export type GetDepartureReservationsApiArg = {
  id: string;
};
export type CreateReservationsApiResponse =
  /** status 201 Success */ TripReservations;
export type CreateReservationsApiArg = {
  'Idempotency-Key'?: string;
  reservationBatch: ReservationBatch;
};
export type ConfirmReservationsApiResponse =
  /** status 200 Success */ TripReservations;
export type ConfirmReservationsApiArg = {
  reservationConfirmation: ReservationConfirmation;
};
export type EditReservationApiResponse =
  /** status 200 Success */ TripReservations;
export type EditReservationApiArg = {
  id: string;
  reservationChanges: ReservationChanges;
};
export type EditReservationCostApiResponse =
  /** status 200 Success */ TripReservations;
export type EditReservationCostApiArg = {
  id: string;
  reservationCostChanges: ReservationCostChanges;
};
export type ListAdvisoriesApiResponse = /** status 200 Success */ {
  items: Advisory[];
  nextCursor: string | null;
};
export type ListAdvisoriesApiArg = void;
export type GetBookingAdvisoriesApiResponse =
  /** status 200 Success */ BookingAdvisories;
export type GetBookingAdvisoriesApiArg = {
  id: string;
};
export type ListStaffAdvisoriesApiResponse = /** status 200 Success */ {
  items: StaffAdvisory[];
  nextCursor: string | null;
};
export type ListStaffAdvisoriesApiArg = {
  cursor?: string;
};
export type CreateAdvisoryApiResponse = /** status 201 Success */ StaffAdvisory;
export type CreateAdvisoryApiArg = {
  'Idempotency-Key'?: string;
  advisoryInput: AdvisoryInput;
};
export type GetStaffAdvisoryApiResponse =
  /** status 200 Success */ StaffAdvisory;
export type GetStaffAdvisoryApiArg = {
  id: string;
};
export type UpdateAdvisoryApiResponse = /** status 200 Success */ StaffAdvisory;
export type UpdateAdvisoryApiArg = {
  id: string;
  advisoryInput: AdvisoryInput;
};
export type EditAdvisoryApiResponse = /** status 200 Success */ StaffAdvisory;
export type EditAdvisoryApiArg = {
  id: string;
  advisoryChanges: AdvisoryChanges;
};
export type GetClosurePreviewApiResponse =
  /** status 200 Success */ ClosurePreview;
export type GetClosurePreviewApiArg = {
  startDate: string;
  endDate: string;
  destinationId: string;
};
export type LiftAdvisoryApiResponse = /** status 200 Success */ StaffAdvisory;
export type LiftAdvisoryApiArg = {
  id: string;
};
export type ListClosureBookingsApiResponse = /** status 200 Success */ {
  items: ClosureBooking[];
  nextCursor: string | null;
};
export type ListClosureBookingsApiArg = {
  id: string;
  answer?: ClosureAnswer;
  cursor?: string;
};
export type ListClosedDaysApiResponse = /** status 200 Success */ {
  items: ClosedDay[];
  nextCursor: string | null;
};
export type ListClosedDaysApiArg = {
  id: string;
};
export type SubstituteDayApiResponse = /** status 200 Success */ StaffAdvisory;
export type SubstituteDayApiArg = {
  id: string;
  daySubstitution: DaySubstitution;
};
export type GetRescheduleOptionsApiResponse =
  /** status 200 Success */ RescheduleOptions;
export type GetRescheduleOptionsApiArg = {
  id: string;
  /** `YYYY-MM`. A month outside `firstMonth` to `lastMonth` gives the nearest one inside. */
  month?: string;
};
export type RescheduleBookingApiResponse = /** status 200 Success */ Booking;
export type RescheduleBookingApiArg = {
  id: string;
  rescheduleRequest: RescheduleRequest;
};
export type GetChangeOptionsApiResponse =
  /** status 200 Success */ ChangeOptions;
export type GetChangeOptionsApiArg = {
  id: string;
};
export type PreviewAddOnsApiResponse = /** status 200 Success */ ChangePreview;
export type PreviewAddOnsApiArg = {
  id: string;
  addOns?: AddOnChoice[];
};
export type AddAddOnsApiResponse = /** status 201 Success */ Booking;
export type AddAddOnsApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  addOnRequest: AddOnRequest;
};
export type CorrectNamesApiResponse = /** status 200 Success */ Booking;
export type CorrectNamesApiArg = {
  id: string;
  nameCorrection: NameCorrection;
};
export type PreviewChangeApiResponse = /** status 200 Success */ ChangePreview;
export type PreviewChangeApiArg = {
  id: string;
  travellers?: number;
  tierId?: string;
  roomCount?: number;
  children?: Child[];
  addOns?: AddOnChoice[];
  adjustments?: Adjustment[];
  waiveFee?: boolean;
};
export type ChangeBookingApiResponse = /** status 201 Success */ Booking;
export type ChangeBookingApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  bookingChange: BookingChange;
};
export type EditPaymentTermsApiResponse = /** status 200 Success */ Booking;
export type EditPaymentTermsApiArg = {
  id: string;
  paymentTermsChanges: PaymentTermsChanges;
};
export type ListChecklistsApiResponse = /** status 200 Success */ {
  items: Checklist[];
  nextCursor: string | null;
};
export type ListChecklistsApiArg = void;
export type GetChecklistApiResponse = /** status 200 Success */ Checklist;
export type GetChecklistApiArg = {
  id: string;
};
export type UpdateChecklistItemApiResponse =
  /** status 200 Success */ Checklist;
export type UpdateChecklistItemApiArg = {
  id: string;
  checklistItemUpdate: ChecklistItemUpdate;
};
export type ListDepartureReadinessApiResponse = /** status 200 Success */ {
  items: BookingReadiness[];
  nextCursor: string | null;
};
export type ListDepartureReadinessApiArg = {
  id: string;
};
export type ListWaitlistEntriesApiResponse = /** status 200 Success */ {
  items: WaitlistEntry[];
  nextCursor: string | null;
};
export type ListWaitlistEntriesApiArg = void;
export type JoinWaitlistApiResponse = unknown;
export type JoinWaitlistApiArg = {
  departureId: string;
  waitlistRequest: WaitlistRequest;
};
export type LeaveWaitlistApiResponse = unknown;
export type LeaveWaitlistApiArg = {
  departureId: string;
};
export type JoinDayWaitlistApiResponse = unknown;
export type JoinDayWaitlistApiArg = {
  packageId: string;
  startDate: string;
  waitlistRequest: WaitlistRequest;
};
export type LeaveDayWaitlistApiResponse = unknown;
export type LeaveDayWaitlistApiArg = {
  packageId: string;
  startDate: string;
};
export type SubmitEnquiryApiResponse = /** status 201 Success */ {
  id: string;
};
export type SubmitEnquiryApiArg = {
  'Idempotency-Key'?: string;
  enquiryRequest: EnquiryRequest;
};
export type ListEnquiriesApiResponse = /** status 200 Success */ {
  items: Enquiry[];
  nextCursor: string | null;
};
export type ListEnquiriesApiArg = {
  /** `to_follow_up` has the new enquiries, and the quoted ones whose `followUpDate` has come. */
  filter?: 'to_follow_up' | 'quoted' | 'won' | 'lost' | 'all';
  /** Part of a name or a phone number. */
  search?: string;
  cursor?: string;
};
export type CreateStaffEnquiryApiResponse =
  /** status 201 Success */ EnquiryDetail;
export type CreateStaffEnquiryApiArg = {
  'Idempotency-Key'?: string;
  enquiryInput: EnquiryInput;
};
export type GetEnquiryCountsApiResponse =
  /** status 200 Success */ EnquiryCounts;
export type GetEnquiryCountsApiArg = void;
export type GetEnquiryApiResponse = /** status 200 Success */ EnquiryDetail;
export type GetEnquiryApiArg = {
  id: string;
};
export type EditEnquiryApiResponse = /** status 200 Success */ EnquiryDetail;
export type EditEnquiryApiArg = {
  id: string;
  enquiryChanges: EnquiryChanges;
};
export type PreviewQuotationApiResponse =
  /** status 200 Success */ QuotationPreview;
export type PreviewQuotationApiArg = {
  departureId?: string;
  packageId?: string;
  /** In place of `departureId`: a private trip of the package on this date. */
  startDate?: string;
  travellers: number;
  roomCount?: number;
  children?: Child[];
  /** A JSON array, or the parameter repeated with each item as JSON. */
  options?: QuotationOptionInput[];
  dayCount?: number;
  advancePaise?: number;
  balanceDueDate?: string;
  /** The last day on which it can be accepted. */
  validUntil?: string;
};
export type CreateQuotationApiResponse = /** status 201 Success */ Quotation;
export type CreateQuotationApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  quotationInput: QuotationInput;
};
export type ListQuotationsApiResponse = /** status 200 Success */ {
  items: Quotation[];
  nextCursor: string | null;
};
export type ListQuotationsApiArg = {
  enquiryId?: string;
  /** Part of the customer's name or phone number. */
  search?: string;
  cursor?: string;
};
export type GetQuotationApiResponse = /** status 200 Success */ Quotation;
export type GetQuotationApiArg = {
  id: string;
};
export type ReviseQuotationApiResponse = /** status 200 Success */ Quotation;
export type ReviseQuotationApiArg = {
  id: string;
  quotationRevision: QuotationRevision;
};
export type AcceptQuotationApiResponse = /** status 200 Success */ Quotation;
export type AcceptQuotationApiArg = {
  id: string;
  staffAcceptance: StaffAcceptance;
};
export type WithdrawQuotationApiResponse = /** status 200 Success */ Quotation;
export type WithdrawQuotationApiArg = {
  id: string;
};
export type ListMyQuotationsApiResponse = /** status 200 Success */ {
  items: QuotationSummary[];
  nextCursor: string | null;
};
export type ListMyQuotationsApiArg = {
  cursor?: string;
};
export type IssuePageLinkApiResponse = /** status 200 Success */ PageLink;
export type IssuePageLinkApiArg = {
  id: string;
  'Idempotency-Key'?: string;
  pageLinkRequest: PageLinkRequest;
};
export type ClaimBookingApiResponse = /** status 200 Success */ Booking;
export type ClaimBookingApiArg = {
  bookingClaim: BookingClaim;
};
export type ReadBatchApiResponse = /** status 200 Success */ {
  results: ReadResult[];
};
export type ReadBatchApiArg = {
  batchRequest: BatchRequest;
};
export type ResourceTag =
  | 'Advisories'
  | 'Bookings'
  | 'Chat'
  | 'Checklists'
  | 'Destinations'
  | 'Drivers'
  | 'Enquiries'
  | 'Hotels'
  | 'Me'
  | 'Operator'
  | 'Packages'
  | 'Reels'
  | 'Reservations'
  | 'Reviews'
  | 'Rewards'
  | 'Staff'
  | 'Vouchers'
  | 'Waitlist'
  | 'Weather'
  | 'Wishlist';
export type InvalidationEvent = {
  type: 'cache:invalidate';
  tags: ResourceTag[];
};
export type HeartbeatEvent = {
  type: 'heartbeat';
};
export type SocketErrorEvent = {
  type: 'error';
  /** The `requestId` of the rejected event. */
  requestId?: string;
  code: string;
  message: string;
};
export type DayStatus = 'open' | 'full' | 'closed';
export type PackageSeats = {
  id: string;
  nextDepartureDate: string | null;
  /** Of the next departure with free seats. */
  seatsLeft: number;
  /** Only the departures that changed. */
  departures: {
    id: string;
    startDate: string;
    seatsBooked: number;
    seatsLeft: number;
  }[];
  /** Present when a private trip took or left one of `days`. */
  anyDate?: {
    /** The first date of `availability` that a traveller can book. */
    firstOpenDate: string | null;
    days: {
      date: string;
      status: DayStatus;
    }[];
  };
};
export type SeatsChangedEvent = {
  type: 'seats:changed';
  packages: PackageSeats[];
};
export type BookingStatus =
  | 'pending_payment'
  | 'advance_paid'
  | 'fully_paid'
  | 'confirmed'
  | 'on_trip'
  | 'completed'
  | 'cancelled'
  | 'expired';
export type BookingStatusEvent = {
  type: 'booking:stage';
  bookingId: string;
  status: BookingStatus;
};
export type DealTickEvent = {
  type: 'deal:tick';
  serverTime: string;
};
export type ChatMessage = {
  id: string;
  /** The owner of the thread. */
  userId: string;
  /** Counts from 1 within the thread, without gaps. */
  sequenceNumber: number;
  requestId: string;
  senderRole: 'traveller' | 'staff';
  text: string;
  booking: {
    id: string;
    code: string;
    packageTitle: string;
  } | null;
  sentAt: string;
  readAt: string | null;
};
export type ChatMessageEvent = {
  type: 'chat:message';
  message: ChatMessage;
};
export type ChatReadEvent = {
  type: 'chat:read';
  userId: string;
  readerRole: 'traveller' | 'staff';
  /** The other side's messages up to this one are read. */
  sequenceNumber: number;
  readAt: string;
};
export type ServerEvent =
  | InvalidationEvent
  | HeartbeatEvent
  | SocketErrorEvent
  | SeatsChangedEvent
  | BookingStatusEvent
  | DealTickEvent
  | ChatMessageEvent
  | ChatReadEvent;
export type ChatSendEvent = {
  type: 'chat:send';
  /** Unique to the message, and repeated in a resend. */
  requestId: string;
  text: string;
  /** A booking of the owner of the thread. */
  bookingId?: string;
  /** Staff only: the traveller to write to. */
  userId?: string;
};
export type ClientEvent = ChatSendEvent;
export type ErrorResponse = {
  code: string;
  /** Written for the user. */
  message: string;
  /** Messages by field path, such as `travellerNames.1`. */
  fieldErrors?: {
    [key: string]: string;
  };
  /** With `edit_conflict`: the stored value of each conflicting field. Send them as `expected` to replace them. */
  currentValues?: {
    [key: string]: unknown;
  };
};
export type Category = 'honeymoon' | 'yatra' | 'solo' | 'group';
export type ActiveDeal = {
  discountPct: number;
  endsAt: string;
  pricePerPersonPaise: number;
};
export type StoredImage = {
  id: string;
  thumbUrl: string;
  cardUrl: string;
  fullUrl: string;
};
export type PackageAvailabilityOutput = {
  startDate: string;
  endDate: string;
  /** A traveller books at least this many days ahead, and never for the same day. Staff need no notice. */
  noticeDays: number;
  maxBookingsPerDay: number;
};
export type Availability = 'bookable' | 'too_full' | 'closed' | 'no_dates';
export type BudgetFit = {
  totalPaise: number;
  remainingPaise: number;
  availability: Availability;
};
export type PackageMatch = {
  id: string;
  title: string;
  category: Category;
  days: number;
  /** The first tier's list price. */
  pricePerPersonPaise: number;
  deal: ActiveDeal | null;
  /** The first picture, or else an illustration of a destination. */
  cover: StoredImage | null;
  destinationIds: string[];
  destinationNames: string[];
  /** Of the next departure with free seats. */
  seatsLeft: number;
  nextDepartureDate: string | null;
  availability: PackageAvailabilityOutput | null;
  /** The first date of `availability` that a traveller can book. */
  firstOpenDate: string | null;
  ratingAvg: number;
  ratingCount: number;
  featured: boolean;
  active: boolean;
  /** A public page about the package. */
  shareUrl: string;
  budget?: BudgetFit;
};
export type PackageSort =
  | 'recommended'
  | 'price_asc'
  | 'price_desc'
  | 'days_asc'
  | 'days_desc'
  | 'rating';
export type SearchPart = {
  kind: 'category' | 'price' | 'length' | 'dates' | 'deal' | 'sort' | 'word';
  /** UTF-16 offsets into the trimmed phrase. Empty for a filter that is a parameter of its own. */
  spans: {
    start: number;
    end: number;
  }[];
  filters: {
    category?: Category;
    minPricePaise?: number;
    maxPricePaise?: number;
    /** The party whose total was divided to give the prices. */
    travellers?: number;
    minDays?: number;
    maxDays?: number;
    minStartDate?: string;
    maxStartDate?: string;
    dealOnly?: boolean;
    sort?: PackageSort;
  };
};
export type SearchSuggestion = {
  parts: SearchPart[];
  packageCount: number;
};
export type PackagePage = {
  items: PackageMatch[];
  nextCursor: string | null;
  totalCount: number;
  /** With `budgetPaise`, the matches that are `bookable`, which come first. */
  bookableCount?: number;
  /** What was read out of the phrase, when there is one. */
  phraseParts?: SearchPart[];
  /** The fewest parts to drop, when a phrase or several filters match nothing. */
  suggestions?: SearchSuggestion[];
};
export type ItineraryDay = {
  day: number;
  title: string;
  text: string;
  picture: StoredImage | null;
  destinationIds?: string[];
};
export type Meals = 'breakfast' | 'breakfast_and_dinner' | 'all_meals';
export type Transport = 'private_cab' | 'shared_vehicle';
export type Stay = {
  hotelId: string;
  name: string;
  location: string;
  image: StoredImage | null;
  nightCount: number;
};
export type Tier = {
  id: string;
  name: string;
  /** For an adult, with two sharing. */
  pricePerPersonPaise: number;
  partyPrices: {
    minGuestCount: number;
    pricePerPersonPaise: number;
  }[];
  extraBedPaise: number | null;
  childWithoutBedPaise: number | null;
  singleSupplementPaise: number | null;
  /** In order, from the first night. */
  stays: Stay[];
};
export type AddOnUnit = 'person' | 'party';
export type AddOn = {
  id: string;
  name: string;
  unit: AddOnUnit;
  pricePaise: number;
  /** One for each tier, in order. Replaces `pricePaise`. */
  tierPricesPaise: number[] | null;
  image: StoredImage | null;
};
export type PackageSeason = {
  name: string;
  startDate: string;
  endDate: string;
  surchargePercent: number;
};
export type RefundTier = {
  minDaysBefore: number;
  feePct: number;
};
export type DepartureOffer = {
  id: string;
  packageId: string;
  startDate: string;
  endDate: string;
  seatsTotal: number;
  seatsBooked: number;
  seatsLeft: number;
  fixedGroup: boolean;
  active: boolean;
  advancePerPersonPaise: number;
  freeCancellationUntil: string | null;
};
export type TravelPackage = {
  id: string;
  title: string;
  category: Category;
  days: number;
  /** The first tier's list price. */
  pricePerPersonPaise: number;
  deal: ActiveDeal | null;
  /** The first picture, or else an illustration of a destination. */
  cover: StoredImage | null;
  destinationIds: string[];
  destinationNames: string[];
  /** Of the next departure with free seats. */
  seatsLeft: number;
  nextDepartureDate: string | null;
  availability: PackageAvailabilityOutput | null;
  /** The first date of `availability` that a traveller can book. */
  firstOpenDate: string | null;
  ratingAvg: number;
  ratingCount: number;
  featured: boolean;
  active: boolean;
  /** A public page about the package. */
  shareUrl: string;
  summary: string;
  itinerary: ItineraryDay[];
  inclusions: string[];
  exclusions: string[];
  /** The full-size URLs of `pictures`. */
  images: string[];
  pictures: StoredImage[];
  highestAltitudeMetres: number | null;
  minAge: number | null;
  maxAge: number | null;
  checklist: string[];
  meals: Meals | null;
  transport: Transport | null;
  /** At least one, the cheapest first. */
  tiers: Tier[];
  addOns: AddOn[];
  /** Those that have not ended, by date. */
  seasons: PackageSeason[];
  freeUnderAge: number | null;
  refundPolicy: RefundTier[];
  departures: DepartureOffer[];
};
export type CategorySummary = {
  category: Category;
  packageCount: number;
  /** A package has a free seat on sale. */
  isBookable: boolean;
  /** The lowest list price of the bookable packages, or of all when there is none. */
  fromPricePaise: number;
};
export type Destination = {
  id: string;
  name: string;
  /** Other spellings and scripts that search accepts. */
  alternativeNames: string[];
  highlights: string[];
  lat: number;
  lon: number;
  altitudeMetres: number;
  bestSeason: string;
  hasWeather: boolean;
  picture: StoredImage | null;
  /** An illustration to show while `picture` is null. */
  artwork: StoredImage;
};
export type PackageSummary = {
  id: string;
  title: string;
  category: Category;
  days: number;
  /** The first tier's list price. */
  pricePerPersonPaise: number;
  deal: ActiveDeal | null;
  /** The first picture, or else an illustration of a destination. */
  cover: StoredImage | null;
  destinationIds: string[];
  destinationNames: string[];
  /** Of the next departure with free seats. */
  seatsLeft: number;
  nextDepartureDate: string | null;
  availability: PackageAvailabilityOutput | null;
  /** The first date of `availability` that a traveller can book. */
  firstOpenDate: string | null;
  ratingAvg: number;
  ratingCount: number;
  featured: boolean;
  active: boolean;
  /** A public page about the package. */
  shareUrl: string;
};
export type TierInput = {
  /** Names the stored item that this replaces. Without it, the item of the same name keeps its id. */
  id?: string;
  name: string;
  pricePerPersonPaise: number;
  partyPrices?: {
    minGuestCount: number;
    pricePerPersonPaise: number;
  }[];
  extraBedPaise?: number | null;
  childWithoutBedPaise?: number | null;
  singleSupplementPaise?: number | null;
  /** In order, from the first night. */
  stays?: {
    hotelId: string;
    nightCount: number;
  }[];
};
export type AddOnInput = {
  /** Names the stored item that this replaces. Without it, the item of the same name keeps its id. */
  id?: string;
  name: string;
  unit: AddOnUnit;
  pricePaise: number;
  /** One for each tier, in order. Replaces `pricePaise`. */
  tierPricesPaise?: number[] | null;
  imageId?: string | null;
};
export type PackageAvailability = {
  startDate: string;
  endDate: string;
  /** A traveller books at least this many days ahead, and never for the same day. Staff need no notice. */
  noticeDays: number;
  maxBookingsPerDay: number;
};
export type PackageInput = {
  title: string;
  summary?: string;
  category: Category;
  days: number;
  /** The first tier's adult price. Required without `tiers`, and ignored when `tiers` changes that price. */
  pricePerPersonPaise?: number;
  /** The cheapest first. */
  tiers?: TierInput[];
  addOns?: AddOnInput[];
  freeUnderAge?: number | null;
  meals?: Meals | null;
  transport?: Transport | null;
  itinerary: {
    day: number;
    title?: string;
    text: string;
    imageId?: string | null;
    /** An advisory for one of these counts only on the days that name it. */
    destinationIds?: string[];
  }[];
  inclusions: string[];
  exclusions?: string[];
  destinationIds: string[];
  /** Ids of uploaded pictures; the first is the cover. */
  images: string[];
  highestAltitudeMetres?: number | null;
  minAge?: number | null;
  maxAge?: number | null;
  checklist?: string[];
  availability?: PackageAvailability | null;
  featured?: boolean;
  active: boolean;
};
export type EditableTier = {
  id: string;
  name: string;
  /** For an adult, with two sharing. */
  pricePerPersonPaise: number;
  partyPrices: {
    minGuestCount: number;
    pricePerPersonPaise: number;
  }[];
  extraBedPaise: number | null;
  childWithoutBedPaise: number | null;
  singleSupplementPaise: number | null;
  stays: {
    hotelId: string;
    nightCount: number;
  }[];
};
export type EditableAddOn = {
  id: string;
  name: string;
  unit: AddOnUnit;
  pricePaise: number;
  /** One for each tier, in order. Replaces `pricePaise`. */
  tierPricesPaise: number[] | null;
  image: StoredImage | null;
  imageId: string | null;
};
export type EditablePackage = {
  id: string;
  title: string;
  summary: string;
  category: Category;
  days: number;
  /** The first tier's list price. */
  pricePerPersonPaise: number;
  inclusions: string[];
  exclusions: string[];
  destinationIds: string[];
  pictures: StoredImage[];
  highestAltitudeMetres: number | null;
  minAge: number | null;
  maxAge: number | null;
  checklist: string[];
  availability: PackageAvailabilityOutput | null;
  meals: Meals | null;
  transport: Transport | null;
  freeUnderAge: number | null;
  featured: boolean;
  active: boolean;
  /** The ids of `pictures`. */
  images: string[];
  itinerary: {
    day: number;
    title: string;
    text: string;
    picture: StoredImage | null;
    destinationIds?: string[];
    imageId: string | null;
  }[];
  tiers: EditableTier[];
  addOns: EditableAddOn[];
  /** If true, it cannot be deleted. */
  hasBookings: boolean;
  /** If true, `days` is fixed. */
  hasBookedSeats: boolean;
};
export type PackageChanges = {
  title?: string;
  summary?: string;
  category?: Category;
  days?: number;
  /** The first tier's adult price. Required without `tiers`, and ignored when `tiers` changes that price. */
  pricePerPersonPaise?: number;
  /** The cheapest first. */
  tiers?: TierInput[];
  addOns?: AddOnInput[];
  freeUnderAge?: number | null;
  meals?: Meals | null;
  transport?: Transport | null;
  itinerary?: {
    day: number;
    title?: string;
    text: string;
    imageId?: string | null;
    /** An advisory for one of these counts only on the days that name it. */
    destinationIds?: string[];
  }[];
  inclusions?: string[];
  exclusions?: string[];
  destinationIds?: string[];
  /** Ids of uploaded pictures; the first is the cover. */
  images?: string[];
  highestAltitudeMetres?: number | null;
  minAge?: number | null;
  maxAge?: number | null;
  checklist?: string[];
  availability?: PackageAvailability | null;
  featured?: boolean;
  active?: boolean;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type EditableDeparture = {
  id: string;
  packageId: string;
  startDate: string;
  endDate: string;
  seatsTotal: number;
  seatsBooked: number;
  seatsLeft: number;
  fixedGroup: boolean;
  active: boolean;
  /** It and its package are active, and no closure stops it. */
  isOperating: boolean;
  /** If true, it cannot be deleted and `startDate` is fixed. */
  hasBookings: boolean;
};
export type Departure = {
  id: string;
  packageId: string;
  startDate: string;
  endDate: string;
  seatsTotal: number;
  seatsBooked: number;
  seatsLeft: number;
  fixedGroup: boolean;
  active: boolean;
};
export type DepartureInput = {
  packageId: string;
  startDate: string;
  seatsTotal: number;
  fixedGroup?: boolean;
};
export type WeeklyDepartures = {
  departures: Departure[];
  /** The dates that already had a departure. */
  skippedDates: string[];
};
export type WeeklyDeparturesInput = {
  packageId: string;
  startDate: string;
  seatsTotal: number;
  fixedGroup?: boolean;
  /** The latest start date, inclusive. */
  untilDate: string;
};
export type DepartureChanges = {
  packageId?: string;
  startDate?: string;
  seatsTotal?: number;
  fixedGroup?: boolean;
  active?: boolean;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type DestinationInput = {
  name: string;
  /** Other spellings and scripts that search accepts. */
  alternativeNames?: string[];
  highlights: string[];
  lat: number;
  lon: number;
  altitudeMetres: number;
  bestSeason: string;
  imageId?: string | null;
};
export type DestinationChanges = {
  name?: string;
  /** Other spellings and scripts that search accepts. */
  alternativeNames?: string[];
  highlights?: string[];
  lat?: number;
  lon?: number;
  altitudeMetres?: number;
  bestSeason?: string;
  imageId?: string | null;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type ThemePreference = 'system' | 'light' | 'dark';
export type User = {
  id: string;
  name: string;
  phone: string | null;
  email: string;
  role: 'traveller' | 'staff';
  /** True only for staff. */
  isManager: boolean;
  referralCode: string;
  referredBy: string | null;
  theme: ThemePreference;
  locale: 'en' | 'hi';
  notificationsEnabled: boolean;
  walletPaise: number;
  streakCount: number;
  lastCheckinDate: string | null;
  deletedRequestedAt: string | null;
};
export type SignInResult = {
  token: string;
  user: User;
  referralOutcome: 'none' | 'applied' | 'existing_user';
};
export type SignInRequest = {
  idToken: string;
  referralCode?: string;
  nonce?: string;
  /** Apple gives the name to the app, not in the token. */
  name?: string;
  /** Apple's code, for revocation at account deletion. */
  authorizationCode?: string;
};
export type GoogleToken = {
  idToken: string;
};
export type GoogleCodeRequest = {
  authorizationCode: string;
  /** The PKCE verifier of the request that gave the code. */
  codeVerifier: string;
};
export type UserChanges = {
  name?: string;
  phone?: string | null;
  theme?: ThemePreference;
  locale?: 'en' | 'hi';
  notificationsEnabled?: boolean;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type Contact = {
  id: string;
  name: string;
  email: string;
  phone: string | null;
};
export type StaffMember = {
  id: string;
  name: string;
  email: string;
  phone: string | null;
  isManager: boolean;
};
export type StaffGrant = {
  email: string;
  /** By default, a new member is no manager and an existing one keeps their permission. */
  isManager?: boolean;
};
export type StaffMemberChanges = {
  isManager: boolean;
};
export type Operator = {
  name: string;
  helplinePhone: string | null;
  whatsappPhone: string | null;
  email: string | null;
  /** The office's postal address. It can contain line breaks. */
  address: string | null;
  gstin: string | null;
  gstRatePercent: 5 | 18;
  tourismRegistrationNumber: string | null;
  /** The text of the website's About page. */
  aboutText: string | null;
  refundPolicy: RefundTier[];
};
export type RefundTierInput = {
  minDaysBefore: number;
  feePct: number;
};
export type OperatorChanges = {
  name?: string;
  helplinePhone?: string | null;
  whatsappPhone?: string | null;
  email?: string | null;
  address?: string | null;
  gstin?: string | null;
  gstRatePercent?: 5 | 18;
  tourismRegistrationNumber?: string | null;
  aboutText?: string | null;
  refundPolicy?: RefundTierInput[];
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type Video = {
  id: string;
  url: string;
};
export type ChildOutput = {
  age: number;
  /** A child under `freeUnderAge` has none. */
  hasBed: boolean;
};
export type AddOnChoiceOutput = {
  addOnId: string;
  /** The number of people, or 1 for an add-on that is priced per party. */
  quantity: number;
};
export type BookingLine = {
  kind:
    | 'adult'
    | 'extra_bed'
    | 'single_supplement'
    | 'child_without_bed'
    | 'free_child'
    | 'deal'
    | 'season'
    | 'add_on'
    | 'agreed_price'
    | 'discount'
    | 'charge'
    | 'credit'
    | 'cancellation_fee';
  description: string;
  quantity: number;
  unitPricePaise: number;
  amountPaise: number;
  /** Why the line was added after the sale. A negative `quantity` takes back an earlier line. */
  reason?: string;
};
export type MethodOffers = {
  amountPaise: number;
  upiCashbackPaise: number;
  upiUnavailableReason: string | null;
  emiPlans: {
    months: 3 | 6 | 9;
    monthlyPaise: number;
  }[];
  emiUnavailableReason: string | null;
};
export type RefundWindow = {
  /** Null for the final window, which lasts until the trip starts. */
  lastDate: string | null;
  feePct: number;
  feePaise: number;
  refundOfAdvancePaise: number;
  refundOfTotalPaise: number;
};
export type Quote = {
  travellers: number;
  tierId: string;
  /** Null when the package had one tier. */
  tierName: string | null;
  roomCount: number;
  children: ChildOutput[];
  addOns: AddOnChoiceOutput[];
  lines: BookingLine[];
  pricePerPersonPaise: number;
  discountPaise: number;
  totalPaise: number;
  advancePaise: number;
  balanceDueDate: string;
  /** A requested tier or add-on is no longer sold. The quote is for its own `tierId` and `addOns`. */
  hasWithdrawnChoice: boolean;
  balancePaise: number;
  /** For a `startDate`: 0 on a full day, and otherwise the largest party. */
  seatsLeft: number;
  offers: MethodOffers;
  refundWindows: RefundWindow[];
};
export type Child = {
  age: number;
  /** A child under `freeUnderAge` has none. */
  hasBed: boolean;
};
export type AddOnChoice = {
  addOnId: string;
  /** The number of people, or 1 for an add-on that is priced per party. */
  quantity: number;
};
export type StatementEntry = {
  id: number;
  kind: 'payment' | 'refund';
  /** A payment method, or `pamposh_wallet`. */
  channel: string;
  /** Negative for a refund. */
  amountPaise: number;
  movedOn: string;
  paymentId: string;
};
export type Statement = {
  /** The total, or for a closed booking the money that is kept. */
  chargedPaise: number;
  /** The cancellation fee that is kept. */
  feePaise: number;
  spentRewardsPaise: number;
  receivedPaise: number;
  refundedPaise: number;
  /** Requested or approved, and not yet returned. */
  refundOwedPaise: number;
  /** A remainder under ₹1. */
  waivedPaise: number;
  duePaise: number;
  /** The money that moved, oldest first, without entries that were reversed. */
  entries: StatementEntry[];
};
export type StaffStatus = 'confirmed' | 'on_trip' | 'completed';
export type PaymentPurpose = 'advance' | 'balance';
export type PaymentMethod =
  | 'upi'
  | 'card'
  | 'emi'
  | 'split_share'
  | 'link'
  | 'cash'
  | 'bank_transfer'
  | 'direct_upi';
export type PaymentSummary = {
  id: string;
  bookingId: string;
  purpose: PaymentPurpose;
  payerName: string;
  amountPaise: number;
  walletDebitPaise: number;
  method: PaymentMethod;
  /** The method really used. */
  settledMethod: string | null;
  emiMonths: number | null;
  providerRef: string;
  status: 'created' | 'succeeded' | 'failed' | 'refunded' | 'voided';
  createdAt: string;
  succeededAt: string | null;
};
export type RefundStatus = 'requested' | 'processing' | 'succeeded' | 'failed';
export type RefundAllocation = {
  destination: 'gateway' | 'wallet' | 'manual';
  amountPaise: number;
  status: 'processing' | 'succeeded' | 'failed';
};
export type Refund = {
  id: string;
  bookingId: string;
  amountPaise: number;
  policyAmountPaise: number;
  rewardDeductionPaise: number;
  reason:
    | 'cancellation'
    | 'operator_cancellation'
    | 'late_payment'
    | 'surplus'
    | 'incomplete_advance'
    | 'booking_change';
  status: RefundStatus;
  /** Why staff changed the amount, or granted the refund. */
  note: string | null;
  /** Where the money goes; empty until approval. */
  allocations: RefundAllocation[];
  approvedAt: string | null;
  completedAt: string | null;
  createdAt: string;
};
export type Booking = {
  id: string;
  code: string;
  userId: string | null;
  departureId: string;
  packageId: string;
  packageTitle: string;
  cover: StoredImage | null;
  startDate: string;
  endDate: string;
  travellerNames: string[];
  travellerAges: number[] | null;
  leadPhone: string;
  travellers: number;
  tierId: string;
  /** Null when the package had one tier. */
  tierName: string | null;
  roomCount: number;
  children: ChildOutput[];
  addOns: AddOnChoiceOutput[];
  lines: BookingLine[];
  pricePerPersonPaise: number;
  discountPaise: number;
  totalPaise: number;
  advancePaise: number;
  balanceDueDate: string;
  /** The hotels as sold, in order from the first night. */
  stays: Stay[];
  paidPaise: number;
  duePaise: number;
  /** Money is due on a booking that does not expire. */
  hasOpenBalance: boolean;
  /** A closure stops the trip, so its balance is not chased. */
  isAwaitingClosureChoice: boolean;
  statement: Statement;
  /** 0 on the due date; null unless a balance is overdue. */
  overdueDays: number | null;
  status: BookingStatus;
  nextStage: StaffStatus | null;
  stageHistory: {
    status: BookingStatus;
    at: string;
  }[];
  /** Null when the booking does not expire. */
  holdExpiresAt: string | null;
  hasSplit: boolean;
  source: 'app' | 'staff' | 'quotation';
  createdAt: string;
  /** Omits voided payments, and in a list also failed ones. */
  payments: PaymentSummary[];
  refunds: Refund[];
  refundWindows: RefundWindow[];
};
export type BillingInput = {
  name: string;
  /** A GST state code, such as `07`. Required without `gstin`. */
  stateCode?: string;
  address?: string | null;
  gstin?: string | null;
};
export type BookingRequest = {
  departureId?: string;
  packageId?: string;
  /** In place of `departureId`: a private trip of the package on this date. */
  startDate?: string;
  travellers: number;
  /** One for each traveller, the lead first. */
  travellerNames: string[];
  /** In the order of the names; those of `children` can be left out. Required for a package with age limits, and otherwise not stored. */
  travellerAges?: number[];
  /** By default, the first tier. */
  tierId?: string;
  /** By default, one for every two beds, rounded down. */
  roomCount?: number;
  /** They count in `travellers`, and their names come last. */
  children?: Child[];
  addOns?: AddOnChoice[];
  leadPhone: string;
  billing?: BillingInput;
  expectedTotalPaise?: number;
};
export type BookingFilter =
  | 'all'
  | 'overdue'
  | 'to_confirm'
  | 'to_start'
  | 'to_complete'
  | 'balance_due'
  | 'held'
  | 'confirmed'
  | 'on_trip'
  | 'completed'
  | 'cancelled'
  | 'expired';
export type StaffBookingRequest = {
  departureId?: string;
  packageId?: string;
  /** In place of `departureId`: a private trip of the package on this date. */
  startDate?: string;
  travellers: number;
  /** The lead first. A traveller without a name is stored as `Traveller N`. */
  travellerNames: string[];
  /** In the order of the names. A package with age limits requires the age of each named adult. */
  travellerAges?: (number | null)[];
  /** By default, the first tier. */
  tierId?: string;
  /** By default, one for every two beds, rounded down. */
  roomCount?: number;
  /** They count in `travellers`, and their names come last. */
  children?: Child[];
  addOns?: AddOnChoice[];
  leadPhone: string;
  billing?: BillingInput;
  expectedTotalPaise?: number;
  /** A time after the start date is reduced to the end of that date. */
  holdExpiresAt: string;
  /** Replaces the list price and any deal. */
  agreedTotalPaise?: number;
  advancePaise?: number;
  /** The start date means on arrival. */
  balanceDueDate?: string;
};
export type BookingCounts = {
  items: {
    filter: BookingFilter;
    count: number;
    /** The count is a lower bound: counting stops at 1000, or at 100 matches of a search. */
    isCapped: boolean;
  }[];
};
export type BookingCorrection = {
  /** One for each traveller, the lead first. */
  travellerNames?: string[];
  /** In the order of the names. A package with age limits requires the age of an adult who was `Traveller N` and had none. The others are ignored. */
  travellerAges?: (number | null)[];
  leadPhone?: string;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type StatusChangeRequest = {
  status: BookingStatus;
  /** The stage on the screen; a stale one is rejected. */
  expectedStatus?: BookingStatus;
};
export type StatusUndo = {
  expectedStatus: BookingStatus;
  reason: string;
};
export type PackageCalendar = {
  month: string;
  firstMonth: string;
  lastMonth: string;
  days: {
    date: string;
    status: DayStatus;
    totalPaise: number;
    /** A night of the trip is in a season. */
    hasSurcharge: boolean;
  }[];
  /** The seasons that raise a total in `days`. */
  seasonNames: string[];
};
export type EqualSplit = {
  shareCount: number;
  leadSharePaise: number;
  otherSharePaise: number;
};
export type PaymentOptions = {
  purpose: PaymentPurpose;
  duePaise: number;
  walletPaise: number;
  maxWalletDebitPaise: number;
  offers: MethodOffers;
  offersWithWallet: MethodOffers;
  /** Empty once any money has been paid. */
  equalSplits: EqualSplit[];
};
export type Payment = {
  id: string;
  bookingId: string;
  purpose: PaymentPurpose;
  payerName: string;
  amountPaise: number;
  walletDebitPaise: number;
  method: PaymentMethod;
  /** The method really used. */
  settledMethod: string | null;
  emiMonths: number | null;
  providerRef: string;
  status: 'created' | 'succeeded' | 'failed' | 'refunded' | 'voided';
  createdAt: string;
  succeededAt: string | null;
  checkoutUrl: string;
};
export type PaymentRequest = {
  bookingId: string;
  method: 'upi' | 'card' | 'emi';
  emiMonths?: 3 | 6 | 9;
  /** A part of the balance, from ₹1,000, with any wallet debit. By default, all that is due. An advance has parts only above the UPI limit. */
  amountPaise?: number;
  walletDebitPaise?: number;
  /** The charge on the screen; a different one is rejected. */
  expectedAmountPaise?: number;
};
export type PaymentOutcome = {
  id: string;
  bookingId: string;
  purpose: PaymentPurpose;
  payerName: string;
  amountPaise: number;
  walletDebitPaise: number;
  method: PaymentMethod;
  /** The method really used. */
  settledMethod: string | null;
  emiMonths: number | null;
  providerRef: string;
  status: 'created' | 'succeeded' | 'failed' | 'refunded' | 'voided';
  createdAt: string;
  succeededAt: string | null;
  checkoutUrl: string;
  cashbackPaise: number;
  refundedPaise: number;
};
export type RecordedMethod = 'cash' | 'bank_transfer' | 'direct_upi';
export type RecordedPayment = {
  method: RecordedMethod;
  amountPaise: number;
  reference?: string;
  /** By default today. Not before the booking's creation. */
  receivedOn?: string;
  /** The booking's `paidPaise` on the screen; a different one is rejected. */
  expectedPaidPaise?: number;
};
export type PaymentVoid = {
  reason: string;
};
export type PaymentCorrection = {
  method?: RecordedMethod;
  amountPaise?: number;
  reference?: string;
  /** By default today. Not before the booking's creation. */
  receivedOn?: string;
  /** The booking's `paidPaise` on the screen; a different one is rejected. */
  expectedPaidPaise?: number;
  reason: string;
};
export type SplitShare = {
  id: string;
  bookingId: string;
  payerPhone: string;
  amountPaise: number;
  paymentId: string | null;
  status: 'open' | 'paid' | 'expired';
  /** What goes back to a paid share's payer. */
  refund: {
    amountPaise: number;
    status: 'processing' | 'succeeded' | 'failed';
  } | null;
  url: string;
};
export type SplitRequest = {
  shares: {
    payerPhone: string;
    amountPaise: number;
  }[];
};
export type PaymentLinkRequest = {
  /** Makes a new link that pays this amount once. Without it, the booking's one link pays whatever is due. */
  amountPaise?: number;
};
export type CancellationQuote = {
  paidPaise: number;
  feePct: number;
  feePaise: number;
  /** The fee, up to what is paid. */
  keptFeePaise: number;
  /** Taken back from the traveller's wallet. */
  rewardReversalPaise: number;
  /** Rewards already spent, taken off the refund. */
  rewardDeductionPaise: number;
  refundPaise: number;
};
export type CancellingParty = 'traveller' | 'operator';
export type CancellationRequest = {
  cancelledBy?: CancellingParty;
  reason?: string;
  /** The refund on the screen; a different one is rejected. */
  expectedRefundPaise?: number;
};
export type GoodwillRefund = {
  amountPaise: number;
  reason: string;
  /** The booking's `paidPaise` on the screen; a different one is rejected. */
  expectedPaidPaise?: number;
};
export type RefundQueueItem = {
  id: string;
  createdAt: string;
  refund: Refund;
  bookingCode: string;
  leadName: string;
  packageTitle: string;
  startDate: string;
  paidPaise: number;
  /** Why the gateway rejected the refund, or why it could not be sent. */
  failureReason: string | null;
};
export type RefundQueue = 'needs_action' | 'processing' | 'succeeded';
export type RefundApproval = {
  /** Replaces the policy's amount. */
  amountPaise?: number;
  reason?: string;
  /** The amount on the screen; a different one is rejected. */
  expectedAmountPaise?: number;
};
export type ManualReturnPreview = {
  amountPaise: number;
  /** What the gateway has refunded without a record here. Null when it did not answer. */
  gatewayRefundedPaise: number | null;
};
export type ManualReturn = {
  /** The amount on the screen; a different one is rejected. */
  expectedAmountPaise?: number;
  /** By default, recorded money went back as it came, and any other by bank transfer. */
  method?: RecordedMethod;
  /** Staff have compared the gateway's dashboard, so the gateway is not asked. */
  hasCheckedDashboard?: boolean;
};
export type LockedReward = {
  amountPaise: number;
  spendableOn: string;
};
export type Rewards = {
  walletPaise: number;
  /** Parts of `walletPaise` that wait until a referred friend's booking can no longer be cancelled free. */
  lockedRewards: LockedReward[];
  walletLimitPct: number;
  referralCode: string;
  referralRewardPaise: number;
  /** 0 once a day has been missed. */
  streakCount: number;
  lastCheckinDate: string | null;
  streakRewardDay: number;
  streakRewardPaise: number;
};
export type WalletReason =
  | 'referral'
  | 'upi_cashback'
  | 'streak'
  | 'redeem'
  | 'redeem_reversal'
  | 'late_redeem'
  | 'cashback_reversal'
  | 'referral_reversal'
  | 'refund'
  | 'forfeit';
export type WalletEntry = {
  id: string;
  userId: string;
  amountPaise: number;
  reason: WalletReason;
  refId: string;
  packageTitle: string | null;
  createdAt: string;
};
export type PushRegistration = {
  token: string;
};
export type WeatherSymbol =
  | 'clear_day'
  | 'clear_night'
  | 'partly_cloudy_day'
  | 'partly_cloudy_night'
  | 'cloudy'
  | 'fog'
  | 'rain'
  | 'snow'
  | 'thunderstorm';
export type TownWeather = {
  destinationId: string;
  name: string;
  tempC: number | null;
  symbol: WeatherSymbol | null;
  fetchedAt: string | null;
};
export type WeatherCredit = {
  text: string;
  url: string;
  licenceName: string;
  licenceUrl: string;
};
export type WeatherReport = {
  items: TownWeather[];
  nextCursor: string | null;
  credit: WeatherCredit | null;
};
export type TaxDocument = {
  id: string;
  kind:
    | 'receipt_voucher'
    | 'refund_voucher'
    | 'invoice'
    | 'credit_note'
    | 'debit_note';
  number: string;
  issuedOn: string;
  /** Set on the receipt voucher of a voided or corrected payment. */
  cancelledOn: string | null;
  /** An invoice that was credited in full and issued again. */
  isReplaced: boolean;
  taxablePaise: number;
  cgstPaise: number;
  sgstPaise: number;
  igstPaise: number;
  totalPaise: number;
};
export type Billing = {
  name: string;
  stateCode: string;
  address: string | null;
  gstin: string | null;
};
export type TaxOverview = {
  /** In the order of issue. */
  items: TaxDocument[];
  billing: Billing | null;
  /** The latest invoice. Once it is set, only staff can change `billing`. */
  invoiceId: string | null;
};
export type BillingChange = {
  name: string;
  /** A GST state code, such as `07`. Required without `gstin`. */
  stateCode?: string;
  address?: string | null;
  gstin?: string | null;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
  /** The invoice on the screen, or null if it shows none; a stale one is rejected. */
  expectedInvoiceId?: string | null;
};
export type InvoiceRequest = {
  expectedTotalPaise?: number;
};
export type FlashDeal = {
  id: string;
  packageId: string;
  packageTitle: string;
  isPackageActive: boolean;
  cover: StoredImage | null;
  discountPct: number;
  startsAt: string;
  endsAt: string;
  status: 'scheduled' | 'active' | 'ended';
  /** The list price. */
  pricePerPersonPaise: number;
  dealPricePerPersonPaise: number;
};
export type DealInput = {
  packageId: string;
  discountPct: number;
  startsAt: string;
  endsAt: string;
};
export type DealChanges = {
  packageId?: string;
  discountPct?: number;
  startsAt?: string;
  endsAt?: string;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type Hotel = {
  id: string;
  name: string;
  location: string;
  address: string | null;
  phone: string | null;
  imageId: string | null;
  image: StoredImage | null;
};
export type HotelInput = {
  name: string;
  /** As travellers see it, such as `Pahalgam`. */
  location: string;
  /** For the trip pass, which otherwise shows `location`. */
  address?: string | null;
  phone?: string | null;
  imageId?: string | null;
};
export type HotelChanges = {
  name?: string;
  /** As travellers see it, such as `Pahalgam`. */
  location?: string;
  /** For the trip pass, which otherwise shows `location`. */
  address?: string | null;
  phone?: string | null;
  imageId?: string | null;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type SeasonSummary = {
  id: string;
  name: string;
  startDate: string;
  endDate: string;
  surchargePercent: number;
  packageCount: number;
  /** Whether it applies to the request's `packageId`. */
  hasPackage: boolean;
};
export type Season = {
  id: string;
  name: string;
  startDate: string;
  endDate: string;
  surchargePercent: number;
  packageIds: string[];
  /** In the order of `packageIds`. */
  packageTitles: string[];
};
export type SeasonInput = {
  name: string;
  /** The first night. */
  startDate: string;
  /** The last night. */
  endDate: string;
  surchargePercent: number;
  packageIds: string[];
};
export type SeasonChanges = {
  name?: string;
  /** The first night. */
  startDate?: string;
  /** The last night. */
  endDate?: string;
  surchargePercent?: number;
  packageIds?: string[];
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type Reel = {
  id: string;
  videoId: string;
  videoUrl: string;
  cover: StoredImage | null;
  /** The reel's cover, or else the package's. */
  thumbUrl: string | null;
  title: string;
  caption: string;
  packageId: string | null;
  travelPackage: PackageSummary | null;
  createdAt: string;
};
export type ReelInput = {
  videoId: string;
  coverImageId?: string | null;
  title?: string;
  caption: string;
  packageId?: string | null;
};
export type EditableReel = {
  id: string;
  videoId: string;
  videoUrl: string;
  cover: StoredImage | null;
  /** The reel's cover, or else the package's. */
  thumbUrl: string | null;
  title: string;
  caption: string;
  packageId: string | null;
  travelPackage: PackageSummary | null;
  createdAt: string;
  /** Null when the file cannot be read. */
  videoSizeBytes: number | null;
};
export type ReelChanges = {
  videoId?: string;
  coverImageId?: string | null;
  title?: string;
  caption?: string;
  packageId?: string | null;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type ChatSummary = {
  unreadCount: number;
  lastSequenceNumber: number;
};
export type ReadReceipt = {
  /** The newest message on the screen. */
  sequenceNumber: number;
};
export type InboxEntry = {
  /** The thread's id, which equals `userId`. */
  id: string;
  userId: string;
  travellerName: string;
  isUnanswered: boolean;
  unreadCount: number;
  lastText: string;
  lastSenderRole: 'traveller' | 'staff';
  lastSentAt: string;
};
export type Inbox = {
  items: InboxEntry[];
  nextCursor: string | null;
  unansweredCount: number;
};
export type ChatThread = {
  unreadCount: number;
  lastSequenceNumber: number;
  isUnanswered: boolean;
  traveller: Contact;
  /** The traveller's 20 newest bookings. */
  bookings: Booking[];
};
export type ReviewSummary = {
  ratingAvg: number;
  ratingCount: number;
  /** Five entries, from 5 stars down to 1. */
  distribution: {
    rating: number;
    count: number;
  }[];
  /** One of the user's completed bookings that has no review. */
  reviewableBookingId: string | null;
};
export type Review = {
  id: string;
  packageId: string;
  /** The first name and an initial. */
  authorName: string;
  /** `YYYY-MM` of the start date. */
  tripMonth: string;
  rating: number;
  text: string;
  status: 'visible' | 'hidden';
  replyText: string | null;
  repliedAt: string | null;
  helpfulCount: number;
  isMine: boolean;
  isMarkedHelpful: boolean;
  isReportedByMe: boolean;
  createdAt: string;
};
export type OwnReview = {
  id: string;
  packageId: string;
  /** The first name and an initial. */
  authorName: string;
  /** `YYYY-MM` of the start date. */
  tripMonth: string;
  rating: number;
  text: string;
  status: 'visible' | 'hidden';
  replyText: string | null;
  repliedAt: string | null;
  helpfulCount: number;
  isMine: boolean;
  isMarkedHelpful: boolean;
  isReportedByMe: boolean;
  createdAt: string;
  bookingId: string;
  userId: string;
};
export type BookingReview = {
  canReview: boolean;
  review: OwnReview | null;
};
export type ReviewRequest = {
  rating: number;
  text: string;
};
export type ReportReason =
  'offensive' | 'spam' | 'personal_information' | 'irrelevant' | 'other';
export type ReportRequest = {
  reason: ReportReason;
};
export type HiddenAuthor = {
  id: string;
  authorName: string;
  createdAt: string;
};
export type HideAuthorRequest = {
  reviewId: string;
};
export type StaffReview = {
  id: string;
  packageId: string;
  /** The first name and an initial. */
  authorName: string;
  /** `YYYY-MM` of the start date. */
  tripMonth: string;
  rating: number;
  text: string;
  status: 'visible' | 'hidden';
  replyText: string | null;
  repliedAt: string | null;
  helpfulCount: number;
  isMine: boolean;
  isMarkedHelpful: boolean;
  isReportedByMe: boolean;
  createdAt: string;
  bookingId: string;
  userId: string;
  authorFullName: string;
  packageTitle: string;
  bookingCode: string;
  openReportCount: number;
  openReportReasons: ReportReason[];
};
export type ModerationQueue = {
  items: StaffReview[];
  nextCursor: string | null;
  reportedCount: number;
};
export type ModerationRequest = {
  action: 'hide' | 'restore' | 'dismiss_reports';
};
export type ReplyRequest = {
  text: string;
};
export type ReplyChanges = {
  replyText?: string | null;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type OpenBooking = {
  id: string;
  code: string;
  packageTitle: string;
  status: BookingStatus;
  startDate: string;
  endDate: string;
  paidPaise: number;
  duePaise: number;
};
export type PendingRefund = {
  bookingId: string;
  packageTitle: string;
  amountPaise: number;
};
export type DeletionPreview = {
  canDelete: boolean;
  /** Bookings with an open balance. */
  blockingBookings: OpenBooking[];
  /** True for the last manager. */
  isLastStaff: boolean;
  /** Paid trips that have not ended. Unless the user cancels them, they stay with the operator. */
  paidTrips: OpenBooking[];
  /** Each booking keeps its names and phone until its refund is returned. */
  pendingRefunds: PendingRefund[];
  /** The wallet balance. */
  forfeitPaise: number;
  /** The server has no token to revoke, so the user must remove the app in Apple's settings. */
  needsManualAppleRevocation: boolean;
  requestedAt: string | null;
  /** For the pending request, or else for one made now. */
  erasesAt: string;
};
export type ErasureStatus = {
  /** Those of `userIds` who are erased. */
  erasedUserIds: string[];
  /** The latest erasure of any account. */
  lastErasedAt: string | null;
};
export type WebDeletionRequest = {
  id: string;
  name: string;
  email: string;
  phone: string | null;
  createdAt: string;
};
export type FailingService = {
  service: 'payments' | 'refunds' | 'pushes';
  since: string;
  /** The provider's latest error. */
  reason: string;
};
export type UnmatchedCapture = {
  id: string;
  /** The gateway's id of the payment. */
  captureRef: string;
  amountPaise: number;
  createdAt: string;
};
export type ScheduledDeparture = {
  id: string;
  packageId: string;
  startDate: string;
  endDate: string;
  seatsTotal: number;
  seatsBooked: number;
  seatsLeft: number;
  fixedGroup: boolean;
  active: boolean;
  /** A private trip of one booking. It cannot be edited or booked. */
  isUnlisted: boolean;
  /** Set for an unlisted departure with a live booking. */
  leadName: string | null;
  packageTitle: string;
  cover: StoredImage | null;
  minAge: number | null;
  maxAge: number | null;
  /** False when off sale or under a closure. */
  isOperating: boolean;
};
export type TodaySummary = {
  date: string;
  /** Received in the last 7 days, before refunds and without wallet debits. */
  collectedPaise: number;
  /** Seven days, today last. */
  collectedByDay: {
    date: string;
    amountPaise: number;
  }[];
  /** All open balances; an unpaid hold has none. */
  duePaise: number;
  overdueCount: number;
  /** Refunds to approve, to retry or to return by hand. */
  refundActionCount: number;
  /** The part of `refundActionCount` that awaits approval. */
  refundApprovalCount: number;
  toConfirmCount: number;
  toStartCount: number;
  toCompleteCount: number;
  /** Bookings, each counted once. */
  unansweredClosureCount: number;
  /** Trips, as `listUnreadyTrips` lists them. */
  noDriverCount: number;
  /** Trips, as `listUnreadyTrips` lists them. */
  unconfirmedStayCount: number;
  /** Trips, as `listUnreadyTrips` lists them. */
  outdatedTripCount: number;
  /** Only for a manager. */
  supplierOwedPaise?: number;
  failingServices: FailingService[];
  unmatchedCaptures: UnmatchedCapture[];
  leavingSoon: ScheduledDeparture[];
};
export type ManifestBooking = {
  id: string;
  code: string;
  userId: string | null;
  status: BookingStatus;
  travellers: number;
  travellerNames: string[];
  travellerAges: number[] | null;
  leadPhone: string;
  totalPaise: number;
  paidPaise: number;
  duePaise: number;
  nextStage: StaffStatus | null;
};
export type Manifest = {
  departure: ScheduledDeparture;
  bookings: ManifestBooking[];
  travellerCount: number;
  paidPaise: number;
  duePaise: number;
};
export type DepartureStatusResult = {
  changedCount: number;
  skipped: {
    bookingId: string;
    code: string;
    leadName: string;
    /** Written for the user. */
    reason: string;
  }[];
};
export type DepartureStatusChange = {
  status: StaffStatus;
};
export type ActivityEntry = {
  id: string;
  kind:
    | 'stage'
    | 'undo'
    | 'payment'
    | 'void'
    | 'refund_approved'
    | 'refund_completed'
    | 'change';
  /** Written for the user. */
  description: string;
  /** The reason or payment reference that was typed. */
  note: string | null;
  /** Null for an automatic change. */
  actorName: string | null;
  at: string;
};
export type VoidablePayment = {
  id: string;
  method: RecordedMethod;
  amountPaise: number;
  reference: string | null;
  createdAt: string;
  receivedOn: string;
  statusAfterVoid: BookingStatus;
};
export type BookingActivity = {
  /** Newest first. */
  items: ActivityEntry[];
  /** The payments that staff recorded, and can correct or void. */
  voidablePayments: VoidablePayment[];
  /** Null when no stage change can be undone. */
  undo: {
    expectedStatus: BookingStatus;
    previousStatus: BookingStatus;
  } | null;
};
export type DaySheetStay = {
  /** The reservation's id. */
  id: string;
  name: string;
  phone: string | null;
  status: 'to_request' | 'requested' | 'confirmed';
  isOutdated: boolean;
  roomCount: number | null;
};
export type DaySheetDriver = {
  /** The reservation's id. */
  id: string;
  name: string;
  phone: string | null;
  status: 'to_request' | 'requested' | 'confirmed';
  isOutdated: boolean;
  vehicle: string | null;
  /** Reserved for the whole departure. */
  isShared: boolean;
  /** The driver has another trip at the same time. */
  hasOverlap: boolean;
};
export type DaySheetFlag =
  | 'closure'
  | 'no_driver'
  | 'driver_to_confirm'
  | 'driver_overlap'
  | 'no_stay'
  | 'stay_to_confirm'
  | 'outdated_reservation';
export type DaySheetParty = {
  id: string;
  code: string;
  departureId: string;
  packageTitle: string;
  startDate: string;
  endDate: string;
  status: BookingStatus;
  nextStage: StaffStatus | null;
  travellers: number;
  travellerNames: string[];
  leadPhone: string;
  duePaise: number;
  /** A one-day trip is arriving. */
  phase: 'arriving' | 'on_trip' | 'leaving';
  dayNumber: number;
  dayCount: number;
  dayTitle: string | null;
  /** `HH:mm`: the flight's time, or else the pickup's. */
  arrivalTime: string | null;
  flightNumber: string | null;
  pickupLocation: string | null;
  /** That night's hotels; on the last day, the night before's. */
  stays: DaySheetStay[];
  drivers: DaySheetDriver[];
  flags: DaySheetFlag[];
};
export type DaySheet = {
  date: string;
  /** Arrivals by time, then those on trip, then those leaving. */
  parties: DaySheetParty[];
};
export type UnreadyTrip = {
  id: string;
  /** Null for a group departure, which is listed once. */
  bookingId: string | null;
  departureId: string;
  leadName: string;
  packageTitle: string;
  startDate: string;
  endDate: string;
  travellerCount: number;
};
export type TripNeed = 'driver' | 'stay' | 'review';
export type CostLine = {
  /** The reservation's id. */
  id: string;
  kind: 'stay' | 'transport';
  supplierName: string;
  isCancelled: boolean;
  costPaise: number | null;
  owedPaise: number;
};
export type BookingMargin = {
  id: string;
  code: string;
  packageTitle: string;
  startDate: string;
  status: BookingStatus;
  travellers: number;
  travellerNames: string[];
  /** The total without GST; for a cancelled booking, what was kept. */
  revenuePaise: number;
  costPaise: number;
  marginPaise: number;
  /** A reservation has no cost, or a night or the transport is not reserved. */
  hasMissingCosts: boolean;
  chargedPaise: number;
  gstRatePercent: number;
  /** The booking's own reservations. */
  costLines: CostLine[];
  /** Its part, by travellers, of the departure's reservations. */
  sharedCostPaise: number;
};
export type MarginSummary = {
  id: string;
  code: string;
  packageTitle: string;
  startDate: string;
  status: BookingStatus;
  travellers: number;
  travellerNames: string[];
  /** The total without GST; for a cancelled booking, what was kept. */
  revenuePaise: number;
  costPaise: number;
  marginPaise: number;
  /** A reservation has no cost, or a night or the transport is not reserved. */
  hasMissingCosts: boolean;
};
export type MonthTotals = {
  /** The total without GST; for a cancelled booking, what was kept. */
  revenuePaise: number;
  costPaise: number;
  marginPaise: number;
  bookingCount: number;
  /** Bookings. */
  missingCostCount: number;
  /** The part of `costPaise` from departures that have no sold booking. */
  unsharedCostPaise: number;
  /** The unpaid part of `costPaise`. */
  owedPaise: number;
};
export type MonthMargin = {
  items: MarginSummary[];
  nextCursor: string | null;
  totals: MonthTotals;
};
export type SupplierBalance = {
  /** A hotel's or a driver's id; the nil UUID for vehicles without a driver. */
  id: string;
  kind: 'stay' | 'transport';
  name: string;
  reservationCount: number;
  owedPaise: number;
};
export type UnpaidReservation = {
  id: string;
  bookingId: string | null;
  departureId: string;
  /** The lead traveller, or a departure's package. */
  tripName: string;
  startDate: string;
  costPaise: number;
  owedPaise: number;
};
export type AuditKind =
  'bookings' | 'money' | 'catalogue' | 'trips' | 'customers' | 'settings';
export type AuditRecordType =
  | 'booking'
  | 'bookingStatus'
  | 'payment'
  | 'refund'
  | 'package'
  | 'departure'
  | 'destination'
  | 'hotel'
  | 'season'
  | 'deal'
  | 'reel'
  | 'upload'
  | 'advisory'
  | 'bookingVoucher'
  | 'checklist'
  | 'departureVoucher'
  | 'driver'
  | 'bookingReservation'
  | 'departureReservation'
  | 'chat'
  | 'deletionRequest'
  | 'enquiry'
  | 'review'
  | 'operator'
  | 'staffMember';
export type FieldChange = {
  label: string;
  before: string | null;
  after: string | null;
};
export type AuditLogEntry = {
  id: string;
  createdAt: string;
  /** Null for a command that was run on the server. */
  actorId: string | null;
  actorName: string | null;
  /** A route's `operationId`. */
  action: string;
  description: string;
  kind: AuditKind;
  recordType: AuditRecordType;
  recordId: string;
  isRecordDeleted: boolean;
  bookingId: string | null;
  /** The booking or the person that the event concerns, as named now. */
  subject: string | null;
  /** Erasure empties it. */
  changes: FieldChange[];
};
export type Arrival = {
  flight: string | null;
  /** `HH:mm` in India time. */
  time: string;
};
export type Advisory = {
  id: string;
  destinationId: string;
  destinationName: string;
  text: string;
  startDate: string;
  endDate: string;
  isClosure: boolean;
  createdAt: string;
};
export type Voucher = {
  bookingId: string;
  status: BookingStatus;
  cover: StoredImage | null;
  code: string;
  departureId: string;
  packageTitle: string;
  startDate: string;
  endDate: string;
  travellerNames: string[];
  totalPaise: number;
  paidPaise: number;
  duePaise: number;
  balanceDueDate: string;
  pickup: {
    /** `HH:mm` in India time. */
    time: string;
    location: string;
  } | null;
  driver: {
    name: string;
    phone: string;
  } | null;
  vehicle: string | null;
  /** Present when the trip has several vehicles. */
  otherTransport?: {
    driver: {
      name: string;
      phone: string;
    } | null;
    vehicle: string | null;
    startDate: string;
    endDate: string;
  }[];
  stays: {
    name: string;
    address: string;
    phone: string | null;
    /** Check-in. Absent when the nights were never recorded. */
    startDate?: string;
    /** Check-out. */
    endDate?: string;
  }[];
  note: {
    text: string;
    updatedAt: string;
  } | null;
  /** When both the booking and its departure have a note, the older of the two. */
  earlierNote?: {
    text: string;
    updatedAt: string;
  };
  arrival?: Arrival;
  itinerary: {
    day: number;
    title: string;
    text: string;
  }[];
  operatorName: string;
  helplinePhone: string | null;
  advisories: Advisory[];
  /** Opaque. It changes with the content, but not with `status` or `cover`. */
  version: string;
  /** Whether this session has acknowledged `version`. */
  isAcknowledged: boolean;
};
export type VoucherAcknowledgement = {
  version: string;
};
export type ArrivalInput = {
  flight?: string | null;
  time: string;
};
export type VoucherDetails = {
  pickup: {
    /** `HH:mm` in India time. */
    time: string;
    location: string;
  } | null;
  driver: {
    name: string;
    phone: string;
  } | null;
  vehicle: string | null;
  /** Present when the trip has several vehicles. */
  otherTransport?: {
    driver: {
      name: string;
      phone: string;
    } | null;
    vehicle: string | null;
    startDate: string;
    endDate: string;
  }[];
  stays: {
    name: string;
    address: string;
    phone: string | null;
    /** Check-in. Absent when the nights were never recorded. */
    startDate?: string;
    /** Check-out. */
    endDate?: string;
  }[];
  note: {
    text: string;
    updatedAt: string;
  } | null;
};
export type VoucherInput = {
  pickup?: {
    time: string;
    location: string;
  } | null;
  /** Stored as confirmed reservations. Use `createReservations`. */
  driver?: {
    name: string;
    phone: string;
  } | null;
  /** Stored as confirmed reservations. Use `createReservations`. */
  vehicle?: string;
  /** Stored as confirmed reservations. Use `createReservations`. */
  stays?: {
    name: string;
    address?: string;
    phone?: string | null;
  }[];
  note?: string;
};
export type VoucherChanges = {
  pickup?: {
    time: string;
    location: string;
  } | null;
  /** Stored as confirmed reservations. Use `createReservations`. */
  driver?: {
    name: string;
    phone: string;
  } | null;
  /** Stored as confirmed reservations. Use `createReservations`. */
  vehicle?: string;
  /** Stored as confirmed reservations. Use `createReservations`. */
  stays?: {
    name: string;
    address?: string;
    phone?: string | null;
  }[];
  note?: string;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type VoucherOverride = {
  departureDetails: VoucherDetails;
  overrideDetails: VoucherDetails;
};
export type ListedDriver = {
  id: string;
  name: string;
  phone: string;
  vehicle: string | null;
  isBusy: boolean;
};
export type Driver = {
  id: string;
  name: string;
  phone: string;
  vehicle: string | null;
};
export type DriverInput = {
  name: string;
  phone: string;
  vehicle?: string | null;
};
export type DriverChanges = {
  name?: string;
  phone?: string;
  vehicle?: string | null;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type TripParty = {
  bookingId: string;
  leadName: string;
  leadPhone: string;
  travellers: number;
  children: {
    age: number;
    hasBed: boolean;
  }[];
  roomCount: number;
  arrival: Arrival | null;
  pickup: {
    /** `HH:mm` in India time. */
    time: string;
    location: string;
  } | null;
  hasOwnDriver: boolean;
};
export type ReservedHotel = {
  id: string;
  name: string;
  location: string;
  phone: string | null;
};
export type ReservationStatus =
  'to_request' | 'requested' | 'confirmed' | 'cancelled';
export type OutdatedReason =
  'cancelled' | 'moved' | 'closure' | 'length' | 'party' | 'rooms' | 'tier';
export type ReservationSchedule = {
  /** Check-in, or the first day of transport. Null for a stay whose nights were never recorded. */
  startDate: string | null;
  /** Check-out, or the last day of transport. */
  endDate: string | null;
  roomCount: number | null;
};
export type ReservationCost = {
  costPaise: number | null;
  paidPaise: number;
  /** What a cancelled reservation costs. While it is null, that is `paidPaise`. */
  cancellationFeePaise: number | null;
};
export type Reservation = {
  id: string;
  bookingId: string | null;
  /** Set, in place of `bookingId`, when it is for a whole departure. */
  departureId: string | null;
  kind: 'stay' | 'transport';
  hotel: ReservedHotel | null;
  driver: {
    id: string;
    name: string;
    phone: string;
  } | null;
  vehicle: string | null;
  /** Check-in, or the first day of transport. Null for a stay whose nights were never recorded. */
  startDate: string | null;
  /** Check-out, or the last day of transport. */
  endDate: string | null;
  roomCount: number | null;
  status: ReservationStatus;
  outdatedReasons: OutdatedReason[];
  /** Its dates and rooms, adjusted to the trip as it is now. */
  matchingSchedule: ReservationSchedule;
  /** The driver's other trips on the same days. */
  overlaps: {
    /** The lead traveller's name, or a departure's package. */
    title: string;
    startDate: string;
    endDate: string;
  }[];
  /** For managers only. */
  cost?: ReservationCost;
};
export type ProposedStay = {
  hotel: ReservedHotel;
  startDate: string;
  endDate: string;
  roomCount: number;
};
export type TripReservations = {
  bookingId: string | null;
  departureId: string;
  title: string;
  startDate: string;
  endDate: string;
  roomCount: number;
  isGroup: boolean;
  isCancelled: boolean;
  /** Opaque. It changes with anything that can outdate a reservation. */
  version: string;
  operatorName: string;
  meals: ('breakfast' | 'breakfast_and_dinner' | 'all_meals') | null;
  itinerary: {
    day: number;
    title: string;
  }[];
  parties: TripParty[];
  /** By date. A booking's list includes those of its departure. */
  reservations: Reservation[];
  /** The coming nights that were sold and have no reservation. */
  proposedStays: ProposedStay[];
  /** An operator with no saved driver is not asked for one. */
  hasSavedDrivers: boolean;
  /** A few drivers without a trip on these days, while this trip has none. */
  freeDrivers: Driver[];
};
export type ReservationInput = {
  startDate?: string;
  endDate?: string;
  roomCount?: number;
  vehicle?: string | null;
  status?: ReservationStatus;
  hotelId?: string;
  driverId?: string;
  /** A reservation of the same trip to cancel. */
  replacedId?: string;
};
export type ReservationBatch = {
  bookingId?: string;
  departureId?: string;
  /** If the trip has another `version`, the code is `trip_changed`. */
  tripVersion?: string;
  items: ReservationInput[];
};
export type ReservationConfirmation = {
  reservationIds: string[];
};
export type ReservationChanges = {
  startDate?: string;
  endDate?: string;
  roomCount?: number;
  vehicle?: string | null;
  status?: ReservationStatus;
  /** The trip's `version` that staff checked the reservation against. It clears `outdatedReasons`. */
  reviewedVersion?: string;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type ReservationCostChanges = {
  costPaise?: number | null;
  paidPaise?: number;
  /** Only for a cancelled reservation. Restoring that clears it. */
  cancellationFeePaise?: number | null;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type BookingAdvisories = {
  advisories: Advisory[];
  /** The traveller is to reschedule the booking, or cancel it with no fee. */
  needsClosureChoice: boolean;
};
export type StaffAdvisory = {
  id: string;
  destinationId: string;
  destinationName: string;
  text: string;
  startDate: string;
  endDate: string;
  isClosure: boolean;
  createdAt: string;
  liftedAt: string | null;
  status: 'current' | 'ended' | 'lifted';
  pendingCount: number;
  substitutedCount: number;
  movedCount: number;
  cancelledCount: number;
  departedCount: number;
};
export type AdvisoryInput = {
  startDate: string;
  endDate: string;
  destinationId: string;
  text: string;
  isClosure: boolean;
};
export type AdvisoryChanges = {
  startDate?: string;
  endDate?: string;
  destinationId?: string;
  text?: string;
  isClosure?: boolean;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type PackageClosureImpact = {
  packageId: string;
  packageTitle: string;
  /** Active departures that have not started. */
  departureCount: number;
  /** Start dates of any-date packages that go off sale. */
  anyDateCount: number;
  /** Bookings that get the choice to move or cancel. */
  bookingCount: number;
  travellerCount: number;
  /** Refundable if every booking is cancelled. */
  paidPaise: number;
  duePaise: number;
  /** Unpaid seat holds, which the closure ends. */
  holdCount: number;
  onTripTravellerCount: number;
};
export type ClosurePreview = {
  /** Active departures that have not started. */
  departureCount: number;
  /** Start dates of any-date packages that go off sale. */
  anyDateCount: number;
  /** Bookings that get the choice to move or cancel. */
  bookingCount: number;
  travellerCount: number;
  /** Refundable if every booking is cancelled. */
  paidPaise: number;
  duePaise: number;
  /** Unpaid seat holds, which the closure ends. */
  holdCount: number;
  onTripTravellerCount: number;
  packages: PackageClosureImpact[];
};
export type ClosureAnswer =
  'pending' | 'substituted' | 'moved' | 'cancelled' | 'departed';
export type ClosureBooking = {
  id: string;
  code: string;
  userId: string | null;
  leadName: string;
  leadPhone: string;
  travellers: number;
  packageTitle: string;
  departureId: string;
  startDate: string;
  /** The start date before any move. */
  closedStartDate: string;
  paidPaise: number;
  answer: ClosureAnswer;
};
export type ClosedDay = {
  /** The id of the booking. */
  id: string;
  userId: string | null;
  leadName: string;
  travellers: number;
  packageTitle: string;
  /** The day of the trip that is closed. */
  day: number;
  dayTitle: string;
  /** If false, the itinerary does not say on which day it visits the destination. */
  namesDestination: boolean;
};
export type DaySubstitution = {
  title?: string;
  text: string;
  /** An advisory for one of these counts only on the days that name it. */
  destinationIds?: string[];
  /** The closure's day; a stale one is rejected. */
  date: string;
  bookingIds: string[];
};
export type RescheduleCandidate = {
  id: string;
  packageId: string;
  startDate: string;
  endDate: string;
  seatsTotal: number;
  seatsBooked: number;
  seatsLeft: number;
  fixedGroup: boolean;
  active: boolean;
  balanceDueDate: string;
  /** The booking's last move left this departure. Moving back restores its due date and cancellation fees. */
  isUndo: boolean;
};
export type RescheduleCalendar = {
  month: string;
  firstMonth: string;
  lastMonth: string;
  days: {
    date: string;
    status: DayStatus;
    balanceDueDate: string;
    /** The booking's last move left this departure. Moving back restores its due date and cancellation fees. */
    isUndo: boolean;
  }[];
  /** False for a package without an availability, whose unlisted dates only staff can choose. */
  isAnyDate: boolean;
  /** The day, in any month, that has `isUndo`. */
  undoDate: string | null;
};
export type RescheduleOptions = {
  /** The package's other open departures that have seats for the party. */
  departures: RescheduleCandidate[];
  calendar: RescheduleCalendar | null;
  /** The lowest cancellation fee after a move today. */
  minimumFeePct: number;
};
export type RescheduleRequest = {
  departureId?: string;
  /** In place of `departureId`: a private trip of the package on this date. */
  startDate?: string;
};
export type BookingTraveller = {
  id: string;
  name: string;
  age: number | null;
  hasBed: boolean;
  isChild: boolean;
};
export type ChangeOptions = {
  version: string;
  party: BookingTraveller[];
  selection: {
    travellers: number;
    tierId: string;
    roomCount: number;
    children: ChildOutput[];
    addOns: AddOnChoiceOutput[];
  };
  tiers: Tier[];
  addOns: AddOn[];
  /** Tiers and add-ons that only staff can still choose. */
  withdrawnIds: string[];
  freeUnderAge: number | null;
  discountPercent: number | null;
  minAge: number | null;
  maxAge: number | null;
  startDate: string;
  endDate: string;
  itinerary: {
    day: number;
    title: string;
    text: string;
    destinationIds?: string[];
  }[];
};
export type ChangePreview = {
  previousTotalPaise: number;
  lines: BookingLine[];
  totalPaise: number;
  paidPaise: number;
  duePaise: number;
  /** The overpayment, which then awaits approval. */
  refundPaise: number;
  feePercent: number;
  /** For removed travellers, also when it is waived. */
  feePaise: number;
};
export type AddOnRequest = {
  /** The new quantity of each. One that is left out stays as it is. */
  addOns: AddOnChoice[];
  /** The new total in the preview; a different one is rejected. */
  expectedTotalPaise?: number;
};
export type NameCorrection = {
  /** One for each traveller, the lead first. */
  travellerNames: string[];
  /** In the order of the names. A package with age limits requires the age of an adult who was `Traveller N` and had none. The others are ignored. */
  travellerAges?: (number | null)[];
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type Adjustment = {
  description: string;
  /** Negative for a credit, which needs a manager. */
  amountPaise: number;
};
export type BookingChange = {
  /** One for each traveller, the lead first. */
  travellerNames?: string[];
  /** For each name, the id of that traveller, or null for a new one. By default, names are matched. */
  travellerIds?: (string | null)[];
  /** For each name. A new adult needs one if the package has age limits. */
  travellerAges?: (number | null)[];
  /** By default, the first tier. */
  tierId?: string;
  /** By default, one for every two beds, rounded down. */
  roomCount?: number;
  /** They count in `travellers`, and their names come last. */
  children?: Child[];
  addOns?: AddOnChoice[];
  adjustments?: Adjustment[];
  /** Needs a manager. */
  waiveFee?: boolean;
  /** Ends the trip earlier or later, and changes no price. */
  endDate?: string;
  /** Only the days to replace. */
  days?: {
    day: number;
    title?: string;
    text: string;
    /** An advisory for one of these counts only on the days that name it. */
    destinationIds?: string[];
  }[];
  /** The new total in the preview; a different one is rejected. */
  expectedTotalPaise?: number;
  /** The booking's `paidPaise` on the screen; a different one is rejected. */
  expectedPaidPaise?: number;
  /** From ChangeOptions; a stale one is rejected. */
  expectedVersion?: string;
  /** The traveller sees it. */
  reason: string;
};
export type PaymentTermsChanges = {
  advancePaise?: number;
  /** The start date means on arrival. */
  balanceDueDate?: string;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type Checklist = {
  bookingId: string;
  packageTitle: string;
  startDate: string;
  travellers: {
    id: string;
    name: string;
  }[];
  items: {
    text: string;
    /** Every traveller has it. */
    isCompleted: boolean;
    completedTravellerIds: string[];
  }[];
  completedCount: number;
};
export type ChecklistItemUpdate = {
  text: string;
  isCompleted: boolean;
  /** Without it, the whole party is updated. */
  travellerId?: string;
};
export type BookingReadiness = {
  bookingId: string;
  itemCount: number;
  /** An item that only some travellers lack says who, or how many. */
  missingItems: string[];
  /** The newest voucher that any of the traveller's phones has stored. */
  voucherState: 'latest' | 'outdated' | 'missing';
  /** It has no pickup, driver, vehicle, stay or note. */
  isVoucherEmpty: boolean;
};
export type WaitlistEntry = {
  /** Null for a day of an any-date package. */
  departureId: string | null;
  travellers: number;
  packageId: string;
  packageTitle: string;
  cover: StoredImage | null;
  startDate: string;
  endDate: string;
  /** 0 without a departure. */
  seatsLeft: number;
  isOnSale: boolean;
  /** On sale now, with seats for the party. */
  isBookable: boolean;
  notifiedAt: string | null;
};
export type WaitlistRequest = {
  travellers: number;
};
export type EnquiryRequest = {
  name: string;
  phone: string;
  packageId?: string | null;
  startDate?: string | null;
  travellers?: number | null;
  /** They count in `travellers`, and their names come last. */
  children?: Child[];
  message?: string;
};
export type EnquiryStatus = 'new' | 'quoted' | 'won' | 'lost';
export type QuotationStatus =
  'open' | 'held' | 'booked' | 'expired' | 'withdrawn';
export type Enquiry = {
  id: string;
  source: 'app' | 'site' | 'staff';
  userId: string | null;
  name: string;
  /** Empty once `isErased`. */
  phone: string;
  packageId: string | null;
  packageTitle: string | null;
  startDate: string | null;
  travellers: number | null;
  children: ChildOutput[];
  message: string;
  notes: string;
  assigneeId: string | null;
  assigneeName: string | null;
  followUpDate: string | null;
  status: EnquiryStatus;
  lostReason: string | null;
  isErased: boolean;
  createdAt: string;
  /** The earlier enquiries from the same phone. */
  earlierCount: number;
  latestQuotation: {
    id: string;
    status: QuotationStatus;
    validUntil: string;
    lowestTotalPaise: number;
    optionCount: number;
  } | null;
};
export type EnquiryDetail = {
  id: string;
  source: 'app' | 'site' | 'staff';
  userId: string | null;
  name: string;
  /** Empty once `isErased`. */
  phone: string;
  packageId: string | null;
  packageTitle: string | null;
  startDate: string | null;
  travellers: number | null;
  children: ChildOutput[];
  message: string;
  notes: string;
  assigneeId: string | null;
  assigneeName: string | null;
  followUpDate: string | null;
  status: EnquiryStatus;
  lostReason: string | null;
  isErased: boolean;
  createdAt: string;
  /** The earlier enquiries from the same phone. */
  earlierCount: number;
  latestQuotation: {
    id: string;
    status: QuotationStatus;
    validUntil: string;
    lowestTotalPaise: number;
    optionCount: number;
  } | null;
  /** The latest ones, newest first. */
  earlierEnquiries: Enquiry[];
};
export type EnquiryInput = {
  name: string;
  phone: string;
  packageId?: string | null;
  startDate?: string | null;
  travellers?: number | null;
  /** They count in `travellers`, and their names come last. */
  children?: Child[];
  /** Only staff read them. */
  notes?: string;
  assigneeId?: string | null;
  followUpDate?: string | null;
};
export type EnquiryCounts = {
  /** New, and without a follow-up date. */
  newCount: number;
  /** New or quoted, with a follow-up date that has come. */
  dueCount: number;
};
export type EnquiryChanges = {
  name?: string;
  phone?: string;
  packageId?: string | null;
  startDate?: string | null;
  travellers?: number | null;
  /** They count in `travellers`, and their names come last. */
  children?: Child[];
  /** Only staff read them. */
  notes?: string;
  assigneeId?: string | null;
  followUpDate?: string | null;
  /** `new` and `quoted` both reopen it, as `quoted` if it has a quotation. */
  status?: EnquiryStatus;
  /** Required with the status `lost`. */
  lostReason?: string;
  /** Each changed field's value in the response that the editor opened; for an image, its id. If another user has changed one since, the status is 409 and the code `edit_conflict`. */
  expected?: {
    [key: string]: unknown;
  };
};
export type QuotationOption = {
  tierId: string;
  /** Null when the package had one tier. */
  tierName: string | null;
  stays: Stay[];
  /** They replace the tier's. */
  hasOwnStays: boolean;
  addOns: AddOnChoiceOutput[];
  adjustments: {
    description: string;
    amountPaise: number;
  }[];
  lines: BookingLine[];
  totalPaise: number;
  /** If it is accepted today. */
  advancePaise: number;
  balanceDueDate: string;
};
export type QuotationPreview = {
  startDate: string;
  roomCount: number;
  validUntil: string;
  options: QuotationOption[];
};
export type QuotationOptionInput = {
  /** By default, the first tier. */
  tierId?: string;
  addOns?: AddOnChoice[];
  /** In place of the tier's, at the tier's price. */
  stays?: {
    hotelId: string;
    nightCount: number;
  }[];
  /** Any staff member can quote a discount. */
  adjustments?: Adjustment[];
};
export type Quotation = {
  id: string;
  /** The customer's private page. */
  url: string;
  status: QuotationStatus;
  title: string;
  cover: StoredImage | null;
  startDate: string;
  endDate: string;
  travellers: number;
  optionCount: number;
  lowestTotalPaise: number;
  validUntil: string;
  enquiryId: string;
  customerName: string;
  customerPhone: string;
  revision: number;
  packageId: string;
  /** Null for a private trip. */
  departureId: string | null;
  roomCount: number;
  children: ChildOutput[];
  options: QuotationOption[];
  dayCount: number;
  itinerary: ItineraryDay[];
  editedDays: number[];
  inclusions: string[];
  exclusions: string[];
  /** `inclusions` or `exclusions` differed from the package's when it was sent. */
  hasOwnInclusions: boolean;
  agreedAdvancePaise: number | null;
  /** Days before the start date; 0 is on arrival. */
  agreedDueDays: number | null;
  note: string;
  /** Set while the status is `held` or `booked`. */
  bookingId: string | null;
  bookedOptionIndex: number | null;
  createdAt: string;
};
export type QuotationInput = {
  departureId?: string;
  packageId?: string;
  /** In place of `departureId`: a private trip of the package on this date. */
  startDate?: string;
  travellers: number;
  /** By default, one for every two beds, rounded down. */
  roomCount?: number;
  /** They count in `travellers`, and their names come last. */
  children?: Child[];
  options: QuotationOptionInput[];
  /** By default, the package's. */
  dayCount?: number;
  /** Each is merged into the package's day with its number. */
  days?: {
    day: number;
    title?: string;
    text: string;
    imageId?: string | null;
    /** An advisory for one of these counts only on the days that name it. */
    destinationIds?: string[];
  }[];
  /** By default, the package's. */
  inclusions?: string[];
  /** By default, the package's. */
  exclusions?: string[];
  advancePaise?: number;
  /** The start date means on arrival. */
  balanceDueDate?: string;
  /** The last day on which it can be accepted. */
  validUntil?: string;
  /** Shown on the customer's page. */
  note?: string;
};
export type QuotationRevision = {
  departureId?: string;
  packageId?: string;
  /** In place of `departureId`: a private trip of the package on this date. */
  startDate?: string;
  travellers: number;
  /** By default, one for every two beds, rounded down. */
  roomCount?: number;
  /** They count in `travellers`, and their names come last. */
  children?: Child[];
  options: QuotationOptionInput[];
  /** By default, the package's. */
  dayCount?: number;
  /** Each is merged into the package's day with its number. */
  days?: {
    day: number;
    title?: string;
    text: string;
    imageId?: string | null;
    /** An advisory for one of these counts only on the days that name it. */
    destinationIds?: string[];
  }[];
  /** By default, the package's. */
  inclusions?: string[];
  /** By default, the package's. */
  exclusions?: string[];
  advancePaise?: number;
  /** The start date means on arrival. */
  balanceDueDate?: string;
  /** The last day on which it can be accepted. */
  validUntil?: string;
  /** Shown on the customer's page. */
  note?: string;
  /** If another user has revised it since, the status is 409 and the code `edit_conflict`. */
  expectedRevision?: number;
};
export type StaffAcceptance = {
  optionIndex: number;
  /** If it was revised since, the status is 409 and the code `quotation_changed`. */
  expectedRevision: number;
};
export type QuotationSummary = {
  id: string;
  /** The customer's private page. */
  url: string;
  status: QuotationStatus;
  title: string;
  cover: StoredImage | null;
  startDate: string;
  endDate: string;
  travellers: number;
  optionCount: number;
  lowestTotalPaise: number;
  validUntil: string;
};
export type PageLink = {
  /** Ends in the token. */
  url: string;
  isClaimed: boolean;
};
export type PageLinkRequest = {
  /** Ends the current link, and removes the booking from the account that claimed it. */
  replace?: boolean;
};
export type BookingClaim = {
  token: string;
};
export type ReadResult = {
  status: number;
  etag?: string;
  /** Absent with 304. */
  body?: unknown;
};
export type BatchRequest = {
  reads: {
    /** The path and query string of a GET route. */
    url: string;
    etag?: string;
  }[];
};
export const {
  useCreatePackageMutation,
  useUpdatePackageMutation,
  useEditPackageMutation,
  useDeletePackageMutation,
  useDuplicatePackageMutation,
  useCreateDepartureMutation,
  useCreateWeeklyDeparturesMutation,
  useUpdateDepartureMutation,
  useDeleteDepartureMutation,
  useCreateDestinationMutation,
  useUpdateDestinationMutation,
  useDeleteDestinationMutation,
  useSignInMutation,
  useExchangeGoogleCodeMutation,
  useSignOutMutation,
  useUpdateMeMutation,
  useRequestDeletionMutation,
  useGrantStaffMutation,
  useUpdateStaffMemberMutation,
  useRevokeStaffMutation,
  useUpdateOperatorMutation,
  useUploadImageMutation,
  useUploadVideoMutation,
  useCreateBookingMutation,
  useCreateStaffBookingMutation,
  useCorrectBookingMutation,
  useChangeBookingStatusMutation,
  useUndoBookingStatusMutation,
  useApplyPackageToBookingsMutation,
  useCreatePaymentMutation,
  useRecordPaymentMutation,
  useVoidPaymentMutation,
  useCorrectPaymentMutation,
  useResolveUnmatchedCaptureMutation,
  useCreateSplitSharesMutation,
  useCreatePaymentLinkMutation,
  useCancelBookingMutation,
  useCreateGoodwillRefundMutation,
  useApproveRefundMutation,
  useRetryRefundMutation,
  useRecordManualReturnMutation,
  useCreateCheckInMutation,
  useRegisterPushTokenMutation,
  useReplaceBillingMutation,
  useIssueInvoiceMutation,
  useCreateDealMutation,
  useUpdateDealMutation,
  useEditDealMutation,
  useEndDealMutation,
  useCreateHotelMutation,
  useEditHotelMutation,
  useDeleteHotelMutation,
  useCreateSeasonMutation,
  useEditSeasonMutation,
  useDeleteSeasonMutation,
  useCreateReelMutation,
  useUpdateReelMutation,
  useEditReelMutation,
  useDeleteReelMutation,
  useAddToWishlistMutation,
  useRemoveFromWishlistMutation,
  useMarkChatReadMutation,
  useMarkStaffChatReadMutation,
  useMarkStaffChatAnsweredMutation,
  useCreateReviewMutation,
  useMarkReviewHelpfulMutation,
  useUnmarkReviewHelpfulMutation,
  useReportReviewMutation,
  useHideReviewAuthorMutation,
  useUnhideReviewAuthorMutation,
  useModerateReviewMutation,
  useReplyToReviewMutation,
  useEditReviewReplyMutation,
  useDeleteReviewReplyMutation,
  useWithdrawDeletionMutation,
  useConfirmWebDeletionRequestMutation,
  useDismissWebDeletionRequestMutation,
  useChangeDepartureStatusMutation,
  useAcknowledgeVoucherMutation,
  useSaveArrivalMutation,
  useDeleteArrivalMutation,
  useSaveDepartureVoucherMutation,
  useEditDepartureVoucherMutation,
  useSaveVoucherOverrideMutation,
  useEditVoucherOverrideMutation,
  useCreateDriverMutation,
  useEditDriverMutation,
  useRemoveDriverMutation,
  useCreateReservationsMutation,
  useConfirmReservationsMutation,
  useEditReservationMutation,
  useEditReservationCostMutation,
  useCreateAdvisoryMutation,
  useUpdateAdvisoryMutation,
  useEditAdvisoryMutation,
  useLiftAdvisoryMutation,
  useSubstituteDayMutation,
  useRescheduleBookingMutation,
  useAddAddOnsMutation,
  useCorrectNamesMutation,
  useChangeBookingMutation,
  useEditPaymentTermsMutation,
  useUpdateChecklistItemMutation,
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useJoinDayWaitlistMutation,
  useLeaveDayWaitlistMutation,
  useSubmitEnquiryMutation,
  useCreateStaffEnquiryMutation,
  useEditEnquiryMutation,
  useCreateQuotationMutation,
  useReviseQuotationMutation,
  useAcceptQuotationMutation,
  useWithdrawQuotationMutation,
  useIssuePageLinkMutation,
  useClaimBookingMutation,
  useReadBatchMutation,
} = injectedRtkApi;
