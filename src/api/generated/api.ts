/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AccountLinkDetails,
  AccountLinkInput,
  AccountingConnection,
  AccountingConnectionInput,
  AddOfferDocumentParams,
  AddressSuggestionList,
  AgreementQuestionsInput,
  AmendmentDetail,
  AmendmentInput,
  AmendmentPreview,
  AmendmentSigningInput,
  AuditEntryPage,
  AuthenticatorCodeInput,
  AuthenticatorSetup,
  BrokerageDetails,
  BrokerageDetailsInput,
  BuyerAgreement,
  BuyerAgreementInput,
  BuyerAgreementPage,
  BuyerSourceInput,
  BuyerSuggestionList,
  ChannelAvailability,
  ChannelSettingsInput,
  ChecklistItemPage,
  ClientMessageInput,
  ClientMessageOverview,
  ClientMessageOverviewPage,
  CommissionEntry,
  CommissionLinkInput,
  CommissionPage,
  CommissionSummary,
  CompanyDocument,
  CompanyDocumentInput,
  CompanyDocumentPage,
  ComparisonExport,
  ContractDatesInput,
  ContractOverview,
  CountTransactionsParams,
  CounterInput,
  CountingSettings,
  CurrentUser,
  DeactivationInput,
  Deadline,
  DeadlineChangesInput,
  DeadlineInput,
  DeadlinePage,
  DeadlineReminders,
  DeclineSigningInput,
  DefaultErrorResponse,
  DncCheck,
  DncCheckInput,
  DncEntry,
  DncEntryImportResult,
  DncEntryInput,
  DncEntryPage,
  DncEntrySearchInput,
  DncImport,
  DncInquiryPage,
  DncInquirySearchInput,
  DncNationalList,
  DncSubscriptionInput,
  DocumentNameInput,
  DocumentRuleList,
  DocumentRuleListInput,
  DueDate,
  DueDateInput,
  EarlierContactPage,
  EarnestOutcomeInput,
  ExportDncInquiriesParams,
  ExportShowingFeesParams,
  FeatureTogglesInput,
  Features,
  FieldAssignmentInput,
  FileUpload,
  Folder,
  FolderInput,
  FolderPage,
  FormAnswersInput,
  FormDetail,
  FormEnabledInput,
  FormQuestionnaire,
  FormSettingsInput,
  GenerationInput,
  GenerationResult,
  GetCommissionSummaryParams,
  GetLocalityParams,
  GetShowingFeesParams,
  GetSignatureSubjectPageParams,
  GetSigningStateParams,
  Health,
  Home,
  InboxNotificationPage,
  IntegrationReportList,
  InvitationBatchInput,
  InvitationBatchResult,
  InvitationInput,
  LibraryFormPage,
  LinkPasswordInput,
  ListAddressSuggestionsParams,
  ListAgendaDeadlinesParams,
  ListArchivedTransactionsParams,
  ListAuditEntriesParams,
  ListBuyerAgreementsParams,
  ListClientMessagesParams,
  ListCommissionsParams,
  ListCompanyDocumentsParams,
  ListDevicesParams,
  ListEarlierContactsParams,
  ListFormsParams,
  ListManagedMembersParams,
  ListMlsConnectionsParams,
  ListMlsMembersParams,
  ListNotificationsParams,
  ListOffersParams,
  ListOfficesParams,
  ListOwnDncInquiriesParams,
  ListPasskeysParams,
  ListReferralsParams,
  ListRosterMembersParams,
  ListShowingHistoryParams,
  ListTransactionActivitiesParams,
  ListTransactionDocumentsParams,
  ListTransactionsParams,
  ListVendorReviewsParams,
  ListVendorsParams,
  Listing,
  Locality,
  LoggedShowingInput,
  LoginInput,
  Lookup,
  LookupInput,
  LookupListingParams,
  ManagedMember,
  ManagedMemberPage,
  MemberAccountSummary,
  MemberImportPreview,
  MemberPatchInput,
  MessagePreview,
  MfaChallenge,
  MfaInput,
  MlsCheckInput,
  MlsConnection,
  MlsConnectionInput,
  MlsConnectionPage,
  MlsMember,
  MlsMemberInput,
  MlsMemberPage,
  NotificationSettings,
  OfferAcceptanceInput,
  OfferAcceptancePreview,
  OfferCounts,
  OfferCreationInput,
  OfferDecisionInput,
  OfferDefaults,
  OfferDefaultsInput,
  OfferDetail,
  OfferDocumentChoiceInput,
  OfferDraft,
  OfferDraftInput,
  OfferEmailInput,
  OfferOutcomeInput,
  OfferSummaryPage,
  OfferVersionDetail,
  Office,
  OfficeInput,
  OfficePage,
  OfficeRuleInput,
  OwnReviewLink,
  Party,
  PartyInput,
  PartyPage,
  Passkey,
  PasskeyAttestationInput,
  PasskeyCreationOptions,
  PasskeyNameInput,
  PasskeyPage,
  PasskeyRequestOptions,
  PasskeySignInInput,
  PasswordChangeInput,
  PrintedTermsInput,
  ProfilePatchInput,
  PurchaseAgreementStatus,
  ReassignmentInput,
  ReceivedAcceptanceInput,
  ReceivedAcceptancePreview,
  ReceivedOfferDetail,
  ReceivedOfferInput,
  ReceivedOfferOverview,
  RecoveryCodeSet,
  Referral,
  ReferralInput,
  ReferralPage,
  RefreshInput,
  Resource,
  ResourceInput,
  ResourceOrderInput,
  ResourcePage,
  RosterMemberPage,
  RosterProfile,
  RosterSearchInput,
  RosterSummary,
  SecurityFactors,
  SellerCostsInput,
  SetupProgress,
  Showing,
  ShowingCompletionInput,
  ShowingFeeStatement,
  ShowingLog,
  ShowingOverview,
  ShowingPage,
  ShowingPauseInput,
  ShowingRequestInput,
  SignatureInput,
  SignatureRequest,
  SignatureRequestInput,
  SignatureRequestList,
  SignedInDevicePage,
  SigningLinkInput,
  SigningState,
  SmsReplyInput,
  SsoConnectionInput,
  SsoEnforcementInput,
  SsoExchangeInput,
  SsoFlowInput,
  SsoRedirect,
  SsoSettings,
  SsoStartInput,
  StatusChangeInput,
  TerminationInput,
  TimeOfSaleItemInput,
  TimeOfSaleItemPatchInput,
  TimeOfSaleRule,
  TimeOfSaleRuleInput,
  TimeOfSaleRulePage,
  TimelineDefaults,
  TimelineInput,
  TimelinePreview,
  TokenPair,
  TransactionActivityPage,
  TransactionCounts,
  TransactionDocument,
  TransactionDocumentPage,
  TransactionInput,
  TransactionOverview,
  TransactionOverviewPage,
  TransactionPatchInput,
  UnderContractInput,
  UnreadNotificationCount,
  UploadCompanyDocumentParams,
  UploadFormParams,
  UploadSignedCopyParams,
  UploadTransactionDocumentParams,
  Utility,
  UtilityInput,
  UtilityPage,
  Vendor,
  VendorDetail,
  VendorInput,
  VendorPage,
  VendorReviewInput,
  VendorReviewPage,
  VendorTradeCountPage,
  VendorVisibilityInput
} from './api.schemas';

import { sendRequest } from '../client';


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listDevices = (
    params?: ListDevicesParams,
 options?: SecondParameter<typeof sendRequest<SignedInDevicePage>>,) => {
      return sendRequest<SignedInDevicePage>(
      {url: `/me/devices`, method: 'GET',
        params
    },
      options);
    }
  
export const signOutOtherDevices = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/devices`, method: 'DELETE'
    },
      options);
    }
  
export const signOutDevice = (
    loginSessionId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/devices/${loginSessionId}`, method: 'DELETE'
    },
      options);
    }
  
export const getSecurityFactors = (
    
 options?: SecondParameter<typeof sendRequest<SecurityFactors>>,) => {
      return sendRequest<SecurityFactors>(
      {url: `/auth/factors`, method: 'GET'
    },
      options);
    }
  
/**
 * @summary Answer `fresh_sign_in_required` with the refresh token of a sign-in that was just completed.
 */
export const reauthenticate = (
    refreshInput: RefreshInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/reauthentication`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: refreshInput
    },
      options);
    }
  
/**
 * @summary Change the password and sign out every other device.
 */
export const changePassword = (
    passwordChangeInput: PasswordChangeInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/password`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: passwordChangeInput
    },
      options);
    }
  
export const startAuthenticatorSetup = (
    
 options?: SecondParameter<typeof sendRequest<AuthenticatorSetup>>,) => {
      return sendRequest<AuthenticatorSetup>(
      {url: `/auth/authenticator`, method: 'POST'
    },
      options);
    }
  
export const removeAuthenticator = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/authenticator`, method: 'DELETE'
    },
      options);
    }
  
export const confirmAuthenticator = (
    authenticatorCodeInput: AuthenticatorCodeInput,
 options?: SecondParameter<typeof sendRequest<RecoveryCodeSet>>,) => {
      return sendRequest<RecoveryCodeSet>(
      {url: `/auth/authenticator/confirmation`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: authenticatorCodeInput
    },
      options);
    }
  
export const createRecoveryCodes = (
    
 options?: SecondParameter<typeof sendRequest<RecoveryCodeSet>>,) => {
      return sendRequest<RecoveryCodeSet>(
      {url: `/auth/recovery-codes`, method: 'POST'
    },
      options);
    }
  
export const listPasskeys = (
    params?: ListPasskeysParams,
 options?: SecondParameter<typeof sendRequest<PasskeyPage>>,) => {
      return sendRequest<PasskeyPage>(
      {url: `/auth/passkeys`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * @summary The challenge stands for the fresh sign-in that `start_passkey_registration` required.
 */
export const addPasskey = (
    passkeyAttestationInput: PasskeyAttestationInput,
 options?: SecondParameter<typeof sendRequest<Passkey>>,) => {
      return sendRequest<Passkey>(
      {url: `/auth/passkeys`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passkeyAttestationInput
    },
      options);
    }
  
export const startPasskeyRegistration = (
    
 options?: SecondParameter<typeof sendRequest<PasskeyCreationOptions>>,) => {
      return sendRequest<PasskeyCreationOptions>(
      {url: `/auth/passkeys/options`, method: 'POST'
    },
      options);
    }
  
export const renamePasskey = (
    passkeyId: string,
    passkeyNameInput: PasskeyNameInput,
 options?: SecondParameter<typeof sendRequest<Passkey>>,) => {
      return sendRequest<Passkey>(
      {url: `/auth/passkeys/${passkeyId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: passkeyNameInput
    },
      options);
    }
  
export const removePasskey = (
    passkeyId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/passkeys/${passkeyId}`, method: 'DELETE'
    },
      options);
    }
  
export const updateProfile = (
    profilePatchInput: ProfilePatchInput,
 options?: SecondParameter<typeof sendRequest<CurrentUser>>,) => {
      return sendRequest<CurrentUser>(
      {url: `/me`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: profilePatchInput
    },
      options);
    }
  
export const getMe = (
    
 options?: SecondParameter<typeof sendRequest<CurrentUser>>,) => {
      return sendRequest<CurrentUser>(
      {url: `/me`, method: 'GET'
    },
      options);
    }
  
export const replaceProfilePhoto = (
    fileUpload: FileUpload,
 options?: SecondParameter<typeof sendRequest<CurrentUser>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<CurrentUser>(
      {url: `/me/photo`, method: 'PUT',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
export const removeProfilePhoto = (
    
 options?: SecondParameter<typeof sendRequest<CurrentUser>>,) => {
      return sendRequest<CurrentUser>(
      {url: `/me/photo`, method: 'DELETE'
    },
      options);
    }
  
export const getMemberPhoto = (
    userId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/users/${userId}/photo`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const requestPasswordReset = (
    lookupInput: LookupInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/password-resets`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: lookupInput
    },
      options);
    }
  
/**
 * @summary Hand the token to the app. Opening the page uses nothing up, because mail scanners open links.
 */
export const showAccountLinkPage = (
    token: string,
 options?: SecondParameter<typeof sendRequest<DefaultErrorResponse>>,) => {
      return sendRequest<DefaultErrorResponse>(
      {url: `/public/account-links/${token}`, method: 'GET'
    },
      options);
    }
  
export const lookUpAccountLink = (
    accountLinkInput: AccountLinkInput,
 options?: SecondParameter<typeof sendRequest<AccountLinkDetails>>,) => {
      return sendRequest<AccountLinkDetails>(
      {url: `/auth/account-links/lookup`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: accountLinkInput
    },
      options);
    }
  
export const setPasswordFromLink = (
    linkPasswordInput: LinkPasswordInput,
 options?: SecondParameter<typeof sendRequest<TokenPair>>,) => {
      return sendRequest<TokenPair>(
      {url: `/auth/account-links/password`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: linkPasswordInput
    },
      options);
    }
  
export const getLocality = (
    params: GetLocalityParams,
 options?: SecondParameter<typeof sendRequest<Locality>>,) => {
      return sendRequest<Locality>(
      {url: `/addresses/localities`, method: 'GET',
        params
    },
      options);
    }
  
export const listManagedMembers = (
    params?: ListManagedMembersParams,
 options?: SecondParameter<typeof sendRequest<ManagedMemberPage>>,) => {
      return sendRequest<ManagedMemberPage>(
      {url: `/admin/members`, method: 'GET',
        params
    },
      options);
    }
  
export const inviteMember = (
    invitationInput: InvitationInput,
 options?: SecondParameter<typeof sendRequest<ManagedMember>>,) => {
      return sendRequest<ManagedMember>(
      {url: `/admin/members`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: invitationInput
    },
      options);
    }
  
export const previewMemberImport = (
    fileUpload: FileUpload,
 options?: SecondParameter<typeof sendRequest<MemberImportPreview>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<MemberImportPreview>(
      {url: `/admin/member-imports/preview`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
export const inviteMembers = (
    invitationBatchInput: InvitationBatchInput,
 options?: SecondParameter<typeof sendRequest<InvitationBatchResult>>,) => {
      return sendRequest<InvitationBatchResult>(
      {url: `/admin/member-imports`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: invitationBatchInput
    },
      options);
    }
  
export const getManagedMember = (
    userId: string,
 options?: SecondParameter<typeof sendRequest<ManagedMember>>,) => {
      return sendRequest<ManagedMember>(
      {url: `/admin/members/${userId}`, method: 'GET'
    },
      options);
    }
  
export const updateMember = (
    userId: string,
    memberPatchInput: MemberPatchInput,
 options?: SecondParameter<typeof sendRequest<ManagedMember>>,) => {
      return sendRequest<ManagedMember>(
      {url: `/admin/members/${userId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: memberPatchInput
    },
      options);
    }
  
export const getMemberAccountSummary = (
    userId: string,
 options?: SecondParameter<typeof sendRequest<MemberAccountSummary>>,) => {
      return sendRequest<MemberAccountSummary>(
      {url: `/admin/members/${userId}/account`, method: 'GET'
    },
      options);
    }
  
export const resendInvitation = (
    userId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/members/${userId}/invitation`, method: 'POST'
    },
      options);
    }
  
export const resetMemberSignIn = (
    userId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/members/${userId}/sign-in-reset`, method: 'POST'
    },
      options);
    }
  
export const deactivateMember = (
    userId: string,
    deactivationInput: DeactivationInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/members/${userId}/deactivation`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: deactivationInput
    },
      options);
    }
  
export const reactivateMember = (
    userId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/members/${userId}/deactivation`, method: 'DELETE'
    },
      options);
    }
  
export const reassignMemberWork = (
    userId: string,
    reassignmentInput: ReassignmentInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/members/${userId}/reassignment`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reassignmentInput
    },
      options);
    }
  
export const createOffice = (
    officeInput: OfficeInput,
 options?: SecondParameter<typeof sendRequest<Office>>,) => {
      return sendRequest<Office>(
      {url: `/admin/offices`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: officeInput
    },
      options);
    }
  
export const updateOffice = (
    officeId: string,
    officeInput: OfficeInput,
 options?: SecondParameter<typeof sendRequest<Office>>,) => {
      return sendRequest<Office>(
      {url: `/admin/offices/${officeId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: officeInput
    },
      options);
    }
  
export const updateFeatures = (
    featureTogglesInput: FeatureTogglesInput,
 options?: SecondParameter<typeof sendRequest<Features>>,) => {
      return sendRequest<Features>(
      {url: `/admin/features`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: featureTogglesInput
    },
      options);
    }
  
export const getBrokerageDetails = (
    
 options?: SecondParameter<typeof sendRequest<BrokerageDetails>>,) => {
      return sendRequest<BrokerageDetails>(
      {url: `/admin/brokerage`, method: 'GET'
    },
      options);
    }
  
export const updateBrokerageDetails = (
    brokerageDetailsInput: BrokerageDetailsInput,
 options?: SecondParameter<typeof sendRequest<BrokerageDetails>>,) => {
      return sendRequest<BrokerageDetails>(
      {url: `/admin/brokerage`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: brokerageDetailsInput
    },
      options);
    }
  
export const getSetupProgress = (
    
 options?: SecondParameter<typeof sendRequest<SetupProgress>>,) => {
      return sendRequest<SetupProgress>(
      {url: `/admin/setup`, method: 'GET'
    },
      options);
    }
  
export const listIntegrationReports = (
    
 options?: SecondParameter<typeof sendRequest<IntegrationReportList>>,) => {
      return sendRequest<IntegrationReportList>(
      {url: `/admin/integrations`, method: 'GET'
    },
      options);
    }
  
export const listAuditEntries = (
    params?: ListAuditEntriesParams,
 options?: SecondParameter<typeof sendRequest<AuditEntryPage>>,) => {
      return sendRequest<AuditEntryPage>(
      {url: `/admin/audit-log`, method: 'GET',
        params
    },
      options);
    }
  
export const getAppleAppSiteAssociation = (
    
 options?: SecondParameter<typeof sendRequest<DefaultErrorResponse>>,) => {
      return sendRequest<DefaultErrorResponse>(
      {url: `/.well-known/apple-app-site-association`, method: 'GET'
    },
      options);
    }
  
export const getAndroidAssetLinks = (
    
 options?: SecondParameter<typeof sendRequest<DefaultErrorResponse>>,) => {
      return sendRequest<DefaultErrorResponse>(
      {url: `/.well-known/assetlinks.json`, method: 'GET'
    },
      options);
    }
  
export const lookUpBrokerage = (
    lookupInput: LookupInput,
 options?: SecondParameter<typeof sendRequest<Lookup>>,) => {
      return sendRequest<Lookup>(
      {url: `/auth/lookup`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: lookupInput
    },
      options);
    }
  
export const startPasswordSignIn = (
    loginInput: LoginInput,
 options?: SecondParameter<typeof sendRequest<MfaChallenge>>,) => {
      return sendRequest<MfaChallenge>(
      {url: `/auth/login`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: loginInput
    },
      options);
    }
  
export const completePasswordSignIn = (
    mfaInput: MfaInput,
 options?: SecondParameter<typeof sendRequest<TokenPair>>,) => {
      return sendRequest<TokenPair>(
      {url: `/auth/mfa`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: mfaInput
    },
      options);
    }
  
export const startPasskeySignIn = (
    
 options?: SecondParameter<typeof sendRequest<PasskeyRequestOptions>>,) => {
      return sendRequest<PasskeyRequestOptions>(
      {url: `/auth/passkey-challenges`, method: 'POST'
    },
      options);
    }
  
export const completePasskeySignIn = (
    passkeySignInInput: PasskeySignInInput,
 options?: SecondParameter<typeof sendRequest<TokenPair>>,) => {
      return sendRequest<TokenPair>(
      {url: `/auth/passkey`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passkeySignInInput
    },
      options);
    }
  
export const refreshTokens = (
    refreshInput: RefreshInput,
 options?: SecondParameter<typeof sendRequest<TokenPair>>,) => {
      return sendRequest<TokenPair>(
      {url: `/auth/refresh`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: refreshInput
    },
      options);
    }
  
/**
 * @summary Take the refresh token, so that signing out also works with an inactive subscription.
 */
export const endLoginSession = (
    refreshInput: RefreshInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/logout`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: refreshInput
    },
      options);
    }
  
export const listBuyerAgreementFormQuestions = (
    agreementQuestionsInput: AgreementQuestionsInput,
 options?: SecondParameter<typeof sendRequest<FormQuestionnaire>>,) => {
      return sendRequest<FormQuestionnaire>(
      {url: `/buyer-agreements/form-questions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: agreementQuestionsInput
    },
      options);
    }
  
export const listBuyerAgreements = (
    params?: ListBuyerAgreementsParams,
 options?: SecondParameter<typeof sendRequest<BuyerAgreementPage>>,) => {
      return sendRequest<BuyerAgreementPage>(
      {url: `/buyer-agreements`, method: 'GET',
        params
    },
      options);
    }
  
export const createBuyerAgreement = (
    buyerAgreementInput: BuyerAgreementInput,
 options?: SecondParameter<typeof sendRequest<BuyerAgreement>>,) => {
      return sendRequest<BuyerAgreement>(
      {url: `/buyer-agreements`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: buyerAgreementInput
    },
      options);
    }
  
export const getBuyerAgreement = (
    buyerAgreementId: string,
 options?: SecondParameter<typeof sendRequest<BuyerAgreement>>,) => {
      return sendRequest<BuyerAgreement>(
      {url: `/buyer-agreements/${buyerAgreementId}`, method: 'GET'
    },
      options);
    }
  
export const updateBuyerAgreement = (
    buyerAgreementId: string,
    buyerAgreementInput: BuyerAgreementInput,
 options?: SecondParameter<typeof sendRequest<BuyerAgreement>>,) => {
      return sendRequest<BuyerAgreement>(
      {url: `/buyer-agreements/${buyerAgreementId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: buyerAgreementInput
    },
      options);
    }
  
export const deleteBuyerAgreement = (
    buyerAgreementId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/buyer-agreements/${buyerAgreementId}`, method: 'DELETE'
    },
      options);
    }
  
export const cancelBuyerAgreement = (
    buyerAgreementId: string,
 options?: SecondParameter<typeof sendRequest<BuyerAgreement>>,) => {
      return sendRequest<BuyerAgreement>(
      {url: `/buyer-agreements/${buyerAgreementId}/cancel`, method: 'POST'
    },
      options);
    }
  
export const getBuyerAgreementContent = (
    buyerAgreementId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/buyer-agreements/${buyerAgreementId}/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getBuyerAgreementPage = (
    buyerAgreementId: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/buyer-agreements/${buyerAgreementId}/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getAccountingConnection = (
    
 options?: SecondParameter<typeof sendRequest<AccountingConnection>>,) => {
      return sendRequest<AccountingConnection>(
      {url: `/admin/accounting`, method: 'GET'
    },
      options);
    }
  
export const connectAccountingFeed = (
    accountingConnectionInput: AccountingConnectionInput,
 options?: SecondParameter<typeof sendRequest<AccountingConnection>>,) => {
      return sendRequest<AccountingConnection>(
      {url: `/admin/accounting/feed`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: accountingConnectionInput
    },
      options);
    }
  
export const disconnectAccountingFeed = (
    
 options?: SecondParameter<typeof sendRequest<AccountingConnection>>,) => {
      return sendRequest<AccountingConnection>(
      {url: `/admin/accounting/feed`, method: 'DELETE'
    },
      options);
    }
  
export const importCommissionFile = (
    fileUpload: FileUpload,
 options?: SecondParameter<typeof sendRequest<AccountingConnection>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<AccountingConnection>(
      {url: `/admin/accounting/imports`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
export const listCommissions = (
    params?: ListCommissionsParams,
 options?: SecondParameter<typeof sendRequest<CommissionPage>>,) => {
      return sendRequest<CommissionPage>(
      {url: `/commissions`, method: 'GET',
        params
    },
      options);
    }
  
export const getCommissionSummary = (
    params?: GetCommissionSummaryParams,
 options?: SecondParameter<typeof sendRequest<CommissionSummary>>,) => {
      return sendRequest<CommissionSummary>(
      {url: `/commissions/summary`, method: 'GET',
        params
    },
      options);
    }
  
export const requestCommissionSync = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/commissions/sync`, method: 'POST'
    },
      options);
    }
  
export const linkCommission = (
    commissionId: string,
    commissionLinkInput: CommissionLinkInput,
 options?: SecondParameter<typeof sendRequest<CommissionEntry>>,) => {
      return sendRequest<CommissionEntry>(
      {url: `/commissions/${commissionId}/transaction`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: commissionLinkInput
    },
      options);
    }
  
/**
 * @summary Return the whole tree that the caller may see, as one page.
 */
export const listFolders = (
    
 options?: SecondParameter<typeof sendRequest<FolderPage>>,) => {
      return sendRequest<FolderPage>(
      {url: `/folders`, method: 'GET'
    },
      options);
    }
  
export const createFolder = (
    folderInput: FolderInput,
 options?: SecondParameter<typeof sendRequest<Folder>>,) => {
      return sendRequest<Folder>(
      {url: `/folders`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: folderInput
    },
      options);
    }
  
export const updateFolder = (
    folderId: string,
    folderInput: FolderInput,
 options?: SecondParameter<typeof sendRequest<Folder>>,) => {
      return sendRequest<Folder>(
      {url: `/folders/${folderId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: folderInput
    },
      options);
    }
  
export const deleteFolder = (
    folderId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/folders/${folderId}`, method: 'DELETE'
    },
      options);
    }
  
export const uploadCompanyDocument = (
    folderId: string,
    fileUpload: FileUpload,
    params: UploadCompanyDocumentParams,
 options?: SecondParameter<typeof sendRequest<CompanyDocument>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<CompanyDocument>(
      {url: `/folders/${folderId}/documents`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData,
        params
    },
      options);
    }
  
export const listCompanyDocuments = (
    params?: ListCompanyDocumentsParams,
 options?: SecondParameter<typeof sendRequest<CompanyDocumentPage>>,) => {
      return sendRequest<CompanyDocumentPage>(
      {url: `/company-documents`, method: 'GET',
        params
    },
      options);
    }
  
export const updateCompanyDocument = (
    companyDocumentId: string,
    companyDocumentInput: CompanyDocumentInput,
 options?: SecondParameter<typeof sendRequest<CompanyDocument>>,) => {
      return sendRequest<CompanyDocument>(
      {url: `/company-documents/${companyDocumentId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: companyDocumentInput
    },
      options);
    }
  
export const deleteCompanyDocument = (
    companyDocumentId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/company-documents/${companyDocumentId}`, method: 'DELETE'
    },
      options);
    }
  
export const getCompanyDocumentContent = (
    companyDocumentId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/company-documents/${companyDocumentId}/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getCompanyDocumentThumbnail = (
    companyDocumentId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/company-documents/${companyDocumentId}/thumbnail`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getCompanyDocumentPage = (
    companyDocumentId: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/company-documents/${companyDocumentId}/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getContractOverview = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<ContractOverview>>,) => {
      return sendRequest<ContractOverview>(
      {url: `/transactions/${transactionId}/contract`, method: 'GET'
    },
      options);
    }
  
export const markUnderContract = (
    transactionId: string,
    underContractInput: UnderContractInput,
 options?: SecondParameter<typeof sendRequest<TransactionOverview>>,) => {
      return sendRequest<TransactionOverview>(
      {url: `/transactions/${transactionId}/contract`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: underContractInput
    },
      options);
    }
  
export const previewAmendment = (
    transactionId: string,
    amendmentInput: AmendmentInput,
 options?: SecondParameter<typeof sendRequest<AmendmentPreview>>,) => {
      return sendRequest<AmendmentPreview>(
      {url: `/transactions/${transactionId}/amendments/preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: amendmentInput
    },
      options);
    }
  
export const createAmendment = (
    transactionId: string,
    amendmentInput: AmendmentInput,
 options?: SecondParameter<typeof sendRequest<AmendmentDetail>>,) => {
      return sendRequest<AmendmentDetail>(
      {url: `/transactions/${transactionId}/amendments`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: amendmentInput
    },
      options);
    }
  
/**
 * @summary Record that everyone signed, which changes the terms and deadlines.
 */
export const markAmendmentSigned = (
    amendmentId: string,
    amendmentSigningInput: AmendmentSigningInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/amendments/${amendmentId}/signing`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: amendmentSigningInput
    },
      options);
    }
  
export const withdrawAmendment = (
    amendmentId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/amendments/${amendmentId}/withdrawal`, method: 'POST'
    },
      options);
    }
  
export const downloadAmendment = (
    amendmentId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/amendments/${amendmentId}/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getAmendmentPage = (
    amendmentId: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/amendments/${amendmentId}/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const terminateContract = (
    transactionId: string,
    terminationInput: TerminationInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/transactions/${transactionId}/terminations`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: terminationInput
    },
      options);
    }
  
export const updateEarnestOutcome = (
    terminationId: string,
    earnestOutcomeInput: EarnestOutcomeInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/terminations/${terminationId}/earnest-outcome`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: earnestOutcomeInput
    },
      options);
    }
  
/**
 * @summary Return every offer on the listing, with the open ones compared.
 */
export const getReceivedOfferOverview = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<ReceivedOfferOverview>>,) => {
      return sendRequest<ReceivedOfferOverview>(
      {url: `/transactions/${transactionId}/received-offers`, method: 'GET'
    },
      options);
    }
  
export const recordReceivedOffer = (
    transactionId: string,
    receivedOfferInput: ReceivedOfferInput,
 options?: SecondParameter<typeof sendRequest<ReceivedOfferDetail>>,) => {
      return sendRequest<ReceivedOfferDetail>(
      {url: `/transactions/${transactionId}/received-offers`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: receivedOfferInput
    },
      options);
    }
  
export const updateReceivedOffer = (
    receivedOfferId: string,
    receivedOfferInput: ReceivedOfferInput,
 options?: SecondParameter<typeof sendRequest<ReceivedOfferDetail>>,) => {
      return sendRequest<ReceivedOfferDetail>(
      {url: `/received-offers/${receivedOfferId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: receivedOfferInput
    },
      options);
    }
  
export const deleteReceivedOffer = (
    receivedOfferId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/received-offers/${receivedOfferId}`, method: 'DELETE'
    },
      options);
    }
  
export const setReceivedOfferStatus = (
    receivedOfferId: string,
    offerDecisionInput: OfferDecisionInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/received-offers/${receivedOfferId}/status`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: offerDecisionInput
    },
      options);
    }
  
export const previewReceivedOfferAcceptance = (
    receivedOfferId: string,
    receivedAcceptanceInput: ReceivedAcceptanceInput,
 options?: SecondParameter<typeof sendRequest<ReceivedAcceptancePreview>>,) => {
      return sendRequest<ReceivedAcceptancePreview>(
      {url: `/received-offers/${receivedOfferId}/acceptance/preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: receivedAcceptanceInput
    },
      options);
    }
  
export const acceptReceivedOffer = (
    receivedOfferId: string,
    receivedAcceptanceInput: ReceivedAcceptanceInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/received-offers/${receivedOfferId}/acceptance`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: receivedAcceptanceInput
    },
      options);
    }
  
export const updateSellerCosts = (
    transactionId: string,
    sellerCostsInput: SellerCostsInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/transactions/${transactionId}/seller-costs`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: sellerCostsInput
    },
      options);
    }
  
export const createComparisonExport = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<ComparisonExport>>,) => {
      return sendRequest<ComparisonExport>(
      {url: `/transactions/${transactionId}/comparison-exports`, method: 'POST'
    },
      options);
    }
  
export const getComparisonExport = (
    comparisonExportId: string,
 options?: SecondParameter<typeof sendRequest<ComparisonExport>>,) => {
      return sendRequest<ComparisonExport>(
      {url: `/comparison-exports/${comparisonExportId}`, method: 'GET'
    },
      options);
    }
  
/**
 * @summary Answer 200 while this process can reach the database.
 */
export const getHealth = (
    
 options?: SecondParameter<typeof sendRequest<Health>>,) => {
      return sendRequest<Health>(
      {url: `/health`, method: 'GET'
    },
      options);
    }
  
/**
 * @summary The same check behind authentication: the baseline of the benchmarks.
 */
export const getAuthenticatedHealth = (
    
 options?: SecondParameter<typeof sendRequest<Health>>,) => {
      return sendRequest<Health>(
      {url: `/health/authenticated`, method: 'GET'
    },
      options);
    }
  
export const calculateDeadline = (
    dueDateInput: DueDateInput,
 options?: SecondParameter<typeof sendRequest<DueDate>>,) => {
      return sendRequest<DueDate>(
      {url: `/deadlines/calculate`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: dueDateInput
    },
      options);
    }
  
export const getCountingSettings = (
    
 options?: SecondParameter<typeof sendRequest<CountingSettings>>,) => {
      return sendRequest<CountingSettings>(
      {url: `/counting-rules`, method: 'GET'
    },
      options);
    }
  
export const setOfficeCountingRule = (
    officeRuleInput: OfficeRuleInput,
 options?: SecondParameter<typeof sendRequest<CountingSettings>>,) => {
      return sendRequest<CountingSettings>(
      {url: `/counting-rules`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: officeRuleInput
    },
      options);
    }
  
export const listTransactionDeadlines = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<DeadlinePage>>,) => {
      return sendRequest<DeadlinePage>(
      {url: `/transactions/${transactionId}/deadlines`, method: 'GET'
    },
      options);
    }
  
export const createDeadline = (
    transactionId: string,
    deadlineInput: DeadlineInput,
 options?: SecondParameter<typeof sendRequest<Deadline>>,) => {
      return sendRequest<Deadline>(
      {url: `/transactions/${transactionId}/deadlines`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: deadlineInput
    },
      options);
    }
  
export const listAgendaDeadlines = (
    params?: ListAgendaDeadlinesParams,
 options?: SecondParameter<typeof sendRequest<DeadlinePage>>,) => {
      return sendRequest<DeadlinePage>(
      {url: `/deadlines`, method: 'GET',
        params
    },
      options);
    }
  
export const listDeadlineReminders = (
    
 options?: SecondParameter<typeof sendRequest<DeadlineReminders>>,) => {
      return sendRequest<DeadlineReminders>(
      {url: `/deadlines/reminders`, method: 'GET'
    },
      options);
    }
  
export const getDeadline = (
    deadlineId: string,
 options?: SecondParameter<typeof sendRequest<Deadline>>,) => {
      return sendRequest<Deadline>(
      {url: `/deadlines/${deadlineId}`, method: 'GET'
    },
      options);
    }
  
export const updateDeadline = (
    deadlineId: string,
    deadlineChangesInput: DeadlineChangesInput,
 options?: SecondParameter<typeof sendRequest<Deadline>>,) => {
      return sendRequest<Deadline>(
      {url: `/deadlines/${deadlineId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: deadlineChangesInput
    },
      options);
    }
  
export const deleteDeadline = (
    deadlineId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/deadlines/${deadlineId}`, method: 'DELETE'
    },
      options);
    }
  
export const getTimelineDefaults = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<TimelineDefaults>>,) => {
      return sendRequest<TimelineDefaults>(
      {url: `/transactions/${transactionId}/timeline/defaults`, method: 'GET'
    },
      options);
    }
  
export const previewTimeline = (
    transactionId: string,
    timelineInput: TimelineInput,
 options?: SecondParameter<typeof sendRequest<TimelinePreview>>,) => {
      return sendRequest<TimelinePreview>(
      {url: `/transactions/${transactionId}/timeline/preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: timelineInput
    },
      options);
    }
  
export const previewTimelineMove = (
    transactionId: string,
    contractDatesInput: ContractDatesInput,
 options?: SecondParameter<typeof sendRequest<TimelinePreview>>,) => {
      return sendRequest<TimelinePreview>(
      {url: `/transactions/${transactionId}/timeline/move-preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: contractDatesInput
    },
      options);
    }
  
export const createDncCheck = (
    dncCheckInput: DncCheckInput,
 options?: SecondParameter<typeof sendRequest<DncCheck>>,) => {
      return sendRequest<DncCheck>(
      {url: `/dnc/checks`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: dncCheckInput
    },
      options);
    }
  
export const listOwnDncInquiries = (
    params?: ListOwnDncInquiriesParams,
 options?: SecondParameter<typeof sendRequest<DncInquiryPage>>,) => {
      return sendRequest<DncInquiryPage>(
      {url: `/dnc/inquiries`, method: 'GET',
        params
    },
      options);
    }
  
export const searchDncInquiries = (
    dncInquirySearchInput: DncInquirySearchInput,
 options?: SecondParameter<typeof sendRequest<DncInquiryPage>>,) => {
      return sendRequest<DncInquiryPage>(
      {url: `/dnc/inquiries/search`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: dncInquirySearchInput
    },
      options);
    }
  
export const exportDncInquiries = (
    params?: ExportDncInquiriesParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/dnc/inquiries/export`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }
  
export const createDncEntry = (
    dncEntryInput: DncEntryInput,
 options?: SecondParameter<typeof sendRequest<DncEntry>>,) => {
      return sendRequest<DncEntry>(
      {url: `/dnc/entries`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: dncEntryInput
    },
      options);
    }
  
export const searchDncEntries = (
    dncEntrySearchInput: DncEntrySearchInput,
 options?: SecondParameter<typeof sendRequest<DncEntryPage>>,) => {
      return sendRequest<DncEntryPage>(
      {url: `/dnc/entries/search`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: dncEntrySearchInput
    },
      options);
    }
  
export const importDncEntries = (
    fileUpload: FileUpload,
 options?: SecondParameter<typeof sendRequest<DncEntryImportResult>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<DncEntryImportResult>(
      {url: `/dnc/entries/import`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
export const exportDncEntries = (
    
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/dnc/entries/export`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const deleteDncEntry = (
    dncEntryId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/dnc/entries/${dncEntryId}`, method: 'DELETE'
    },
      options);
    }
  
export const getDncNationalList = (
    
 options?: SecondParameter<typeof sendRequest<DncNationalList>>,) => {
      return sendRequest<DncNationalList>(
      {url: `/dnc/national-list`, method: 'GET'
    },
      options);
    }
  
export const updateDncSubscription = (
    dncSubscriptionInput: DncSubscriptionInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/dnc/subscription`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: dncSubscriptionInput
    },
      options);
    }
  
export const createDncImport = (
    fileUpload: FileUpload,
 options?: SecondParameter<typeof sendRequest<DncImport>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<DncImport>(
      {url: `/dnc/imports`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
export const getDncImport = (
    dncImportId: string,
 options?: SecondParameter<typeof sendRequest<DncImport>>,) => {
      return sendRequest<DncImport>(
      {url: `/dnc/imports/${dncImportId}`, method: 'GET'
    },
      options);
    }
  
export const confirmDncImport = (
    dncImportId: string,
 options?: SecondParameter<typeof sendRequest<DncImport>>,) => {
      return sendRequest<DncImport>(
      {url: `/dnc/imports/${dncImportId}/confirmation`, method: 'POST'
    },
      options);
    }
  
export const declineDncImport = (
    dncImportId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/dnc/imports/${dncImportId}/confirmation`, method: 'DELETE'
    },
      options);
    }
  
export const listTransactionDocuments = (
    transactionId: string,
    params?: ListTransactionDocumentsParams,
 options?: SecondParameter<typeof sendRequest<TransactionDocumentPage>>,) => {
      return sendRequest<TransactionDocumentPage>(
      {url: `/transactions/${transactionId}/documents`, method: 'GET',
        params
    },
      options);
    }
  
export const uploadTransactionDocument = (
    transactionId: string,
    fileUpload: FileUpload,
    params: UploadTransactionDocumentParams,
 options?: SecondParameter<typeof sendRequest<TransactionDocument>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<TransactionDocument>(
      {url: `/transactions/${transactionId}/documents`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData,
        params
    },
      options);
    }
  
export const getTransactionDocument = (
    documentId: string,
 options?: SecondParameter<typeof sendRequest<TransactionDocument>>,) => {
      return sendRequest<TransactionDocument>(
      {url: `/documents/${documentId}`, method: 'GET'
    },
      options);
    }
  
export const renameTransactionDocument = (
    documentId: string,
    documentNameInput: DocumentNameInput,
 options?: SecondParameter<typeof sendRequest<TransactionDocument>>,) => {
      return sendRequest<TransactionDocument>(
      {url: `/documents/${documentId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: documentNameInput
    },
      options);
    }
  
/**
 * @summary Delete the document, or archive it if it was sent or signed.
 */
export const deleteTransactionDocument = (
    documentId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/documents/${documentId}`, method: 'DELETE'
    },
      options);
    }
  
export const restoreTransactionDocument = (
    documentId: string,
 options?: SecondParameter<typeof sendRequest<TransactionDocument>>,) => {
      return sendRequest<TransactionDocument>(
      {url: `/documents/${documentId}/restore`, method: 'POST'
    },
      options);
    }
  
export const getDocumentContent = (
    documentId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/documents/${documentId}/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getDocumentPage = (
    documentId: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/documents/${documentId}/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getDocumentThumbnail = (
    documentId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/documents/${documentId}/thumbnail`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const listForms = (
    params?: ListFormsParams,
 options?: SecondParameter<typeof sendRequest<LibraryFormPage>>,) => {
      return sendRequest<LibraryFormPage>(
      {url: `/forms`, method: 'GET',
        params
    },
      options);
    }
  
export const uploadForm = (
    fileUpload: FileUpload,
    params: UploadFormParams,
 options?: SecondParameter<typeof sendRequest<FormDetail>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<FormDetail>(
      {url: `/forms`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData,
        params
    },
      options);
    }
  
export const getForm = (
    formId: string,
 options?: SecondParameter<typeof sendRequest<FormDetail>>,) => {
      return sendRequest<FormDetail>(
      {url: `/forms/${formId}`, method: 'GET'
    },
      options);
    }
  
export const deleteForm = (
    formId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/forms/${formId}`, method: 'DELETE'
    },
      options);
    }
  
export const updateFormSettings = (
    formId: string,
    formSettingsInput: FormSettingsInput,
 options?: SecondParameter<typeof sendRequest<FormDetail>>,) => {
      return sendRequest<FormDetail>(
      {url: `/forms/${formId}/settings`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: formSettingsInput
    },
      options);
    }
  
export const assignFormField = (
    formId: string,
    fieldAssignmentInput: FieldAssignmentInput,
 options?: SecondParameter<typeof sendRequest<FormDetail>>,) => {
      return sendRequest<FormDetail>(
      {url: `/forms/${formId}/assignment`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: fieldAssignmentInput
    },
      options);
    }
  
export const setFormPrintedTerms = (
    formId: string,
    printedTermsInput: PrintedTermsInput,
 options?: SecondParameter<typeof sendRequest<FormDetail>>,) => {
      return sendRequest<FormDetail>(
      {url: `/forms/${formId}/printed-terms`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: printedTermsInput
    },
      options);
    }
  
export const setFormEnabled = (
    formId: string,
    formEnabledInput: FormEnabledInput,
 options?: SecondParameter<typeof sendRequest<FormDetail>>,) => {
      return sendRequest<FormDetail>(
      {url: `/forms/${formId}/enabled`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: formEnabledInput
    },
      options);
    }
  
export const getFormPage = (
    formId: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/forms/${formId}/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getFormThumbnail = (
    formId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/forms/${formId}/thumbnail`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const createFormPreview = (
    formId: string,
 options?: SecondParameter<typeof sendRequest<FormDetail>>,) => {
      return sendRequest<FormDetail>(
      {url: `/forms/${formId}/preview`, method: 'POST'
    },
      options);
    }
  
export const getFormPreviewContent = (
    formId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/forms/${formId}/preview/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getFormPreviewPage = (
    formId: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/forms/${formId}/preview/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getOfficeFormAnswers = (
    formId: string,
    officeId: string,
 options?: SecondParameter<typeof sendRequest<FormQuestionnaire>>,) => {
      return sendRequest<FormQuestionnaire>(
      {url: `/forms/${formId}/offices/${officeId}/answers`, method: 'GET'
    },
      options);
    }
  
export const updateOfficeFormAnswers = (
    formId: string,
    officeId: string,
    formAnswersInput: FormAnswersInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/forms/${formId}/offices/${officeId}/answers`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: formAnswersInput
    },
      options);
    }
  
export const getHome = (
    
 options?: SecondParameter<typeof sendRequest<Home>>,) => {
      return sendRequest<Home>(
      {url: `/home`, method: 'GET'
    },
      options);
    }
  
export const listMlsConnections = (
    params?: ListMlsConnectionsParams,
 options?: SecondParameter<typeof sendRequest<MlsConnectionPage>>,) => {
      return sendRequest<MlsConnectionPage>(
      {url: `/mls/connections`, method: 'GET',
        params
    },
      options);
    }
  
export const createMlsConnection = (
    mlsConnectionInput: MlsConnectionInput,
 options?: SecondParameter<typeof sendRequest<MlsConnection>>,) => {
      return sendRequest<MlsConnection>(
      {url: `/mls/connections`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: mlsConnectionInput
    },
      options);
    }
  
export const getMlsConnection = (
    mlsConnectionId: string,
 options?: SecondParameter<typeof sendRequest<MlsConnection>>,) => {
      return sendRequest<MlsConnection>(
      {url: `/mls/connections/${mlsConnectionId}`, method: 'GET'
    },
      options);
    }
  
export const updateMlsConnection = (
    mlsConnectionId: string,
    mlsConnectionInput: MlsConnectionInput,
 options?: SecondParameter<typeof sendRequest<MlsConnection>>,) => {
      return sendRequest<MlsConnection>(
      {url: `/mls/connections/${mlsConnectionId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: mlsConnectionInput
    },
      options);
    }
  
export const deleteMlsConnection = (
    mlsConnectionId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/mls/connections/${mlsConnectionId}`, method: 'DELETE'
    },
      options);
    }
  
export const runMlsConnectionTest = (
    mlsConnectionId: string,
 options?: SecondParameter<typeof sendRequest<MlsConnection>>,) => {
      return sendRequest<MlsConnection>(
      {url: `/mls/connections/${mlsConnectionId}/test`, method: 'POST'
    },
      options);
    }
  
export const linkUnlinkedMlsMembers = (
    mlsConnectionId: string,
 options?: SecondParameter<typeof sendRequest<MlsConnection>>,) => {
      return sendRequest<MlsConnection>(
      {url: `/mls/connections/${mlsConnectionId}/members`, method: 'POST'
    },
      options);
    }
  
export const listMlsMembers = (
    params?: ListMlsMembersParams,
 options?: SecondParameter<typeof sendRequest<MlsMemberPage>>,) => {
      return sendRequest<MlsMemberPage>(
      {url: `/mls/members`, method: 'GET',
        params
    },
      options);
    }
  
export const updateMlsMember = (
    mlsUserId: string,
    mlsMemberInput: MlsMemberInput,
 options?: SecondParameter<typeof sendRequest<MlsMember>>,) => {
      return sendRequest<MlsMember>(
      {url: `/mls/members/${mlsUserId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: mlsMemberInput
    },
      options);
    }
  
export const listDocumentRules = (
    
 options?: SecondParameter<typeof sendRequest<DocumentRuleList>>,) => {
      return sendRequest<DocumentRuleList>(
      {url: `/mls/document-rules`, method: 'GET'
    },
      options);
    }
  
export const replaceDocumentRules = (
    documentRuleListInput: DocumentRuleListInput,
 options?: SecondParameter<typeof sendRequest<DocumentRuleList>>,) => {
      return sendRequest<DocumentRuleList>(
      {url: `/mls/document-rules`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: documentRuleListInput
    },
      options);
    }
  
export const lookupListing = (
    params: LookupListingParams,
 options?: SecondParameter<typeof sendRequest<Listing>>,) => {
      return sendRequest<Listing>(
      {url: `/listings/lookup`, method: 'GET',
        params
    },
      options);
    }
  
export const getListing = (
    listingId: string,
 options?: SecondParameter<typeof sendRequest<Listing>>,) => {
      return sendRequest<Listing>(
      {url: `/listings/${listingId}`, method: 'GET'
    },
      options);
    }
  
export const getListingPhoto = (
    listingId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/listings/${listingId}/photo`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getListingDocumentContent = (
    listingDocumentId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/listing-documents/${listingDocumentId}/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getListingDocumentPage = (
    listingDocumentId: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/listing-documents/${listingDocumentId}/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
/**
 * @summary Change nothing, because mail scanners open links.
 */
export const getUnsubscribePage = (
    unsubscribeToken: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/public/unsubscribe/${unsubscribeToken}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
/**
 * @summary Unsubscribe (RFC 8058), unless the form has a `resubscribe` field.
 */
export const updateEmailSubscription = (
    unsubscribeToken: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/public/unsubscribe/${unsubscribeToken}`, method: 'POST',
        responseType: 'blob'
    },
      options);
    }
  
/**
 * @summary The gateway authenticates with `SMS_GATEWAY_TOKEN` as a bearer token.
 */
export const receiveSmsReply = (
    smsReplyInput: SmsReplyInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/public/sms-replies`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: smsReplyInput
    },
      options);
    }
  
export const listClientMessages = (
    transactionId: string,
    params?: ListClientMessagesParams,
 options?: SecondParameter<typeof sendRequest<ClientMessageOverviewPage>>,) => {
      return sendRequest<ClientMessageOverviewPage>(
      {url: `/transactions/${transactionId}/messages`, method: 'GET',
        params
    },
      options);
    }
  
export const sendClientMessage = (
    transactionId: string,
    clientMessageInput: ClientMessageInput,
 options?: SecondParameter<typeof sendRequest<ClientMessageOverview>>,) => {
      return sendRequest<ClientMessageOverview>(
      {url: `/transactions/${transactionId}/messages`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: clientMessageInput
    },
      options);
    }
  
/**
 * @summary Validate and render a message. Nothing is saved.
 */
export const previewClientMessage = (
    transactionId: string,
    clientMessageInput: ClientMessageInput,
 options?: SecondParameter<typeof sendRequest<MessagePreview>>,) => {
      return sendRequest<MessagePreview>(
      {url: `/transactions/${transactionId}/message-previews`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: clientMessageInput
    },
      options);
    }
  
export const cancelClientMessage = (
    clientMessageId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/messages/${clientMessageId}/cancel`, method: 'POST'
    },
      options);
    }
  
export const retryClientMessage = (
    clientMessageId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/messages/${clientMessageId}/retry`, method: 'POST'
    },
      options);
    }
  
export const getChannelAvailability = (
    partyId: string,
 options?: SecondParameter<typeof sendRequest<ChannelAvailability>>,) => {
      return sendRequest<ChannelAvailability>(
      {url: `/parties/${partyId}/message-channels`, method: 'GET'
    },
      options);
    }
  
/**
 * @summary Return the link of the caller's latest review request.
 */
export const getOwnReviewLink = (
    
 options?: SecondParameter<typeof sendRequest<OwnReviewLink>>,) => {
      return sendRequest<OwnReviewLink>(
      {url: `/me/review-link`, method: 'GET'
    },
      options);
    }
  
export const getShowingLog = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<ShowingLog>>,) => {
      return sendRequest<ShowingLog>(
      {url: `/transactions/${transactionId}/showing-log`, method: 'GET'
    },
      options);
    }
  
export const createLoggedShowing = (
    transactionId: string,
    loggedShowingInput: LoggedShowingInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/transactions/${transactionId}/showing-log`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: loggedShowingInput
    },
      options);
    }
  
export const updateLoggedShowing = (
    loggedShowingId: string,
    loggedShowingInput: LoggedShowingInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/logged-showings/${loggedShowingId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: loggedShowingInput
    },
      options);
    }
  
export const deleteLoggedShowing = (
    loggedShowingId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/logged-showings/${loggedShowingId}`, method: 'DELETE'
    },
      options);
    }
  
export const listNotifications = (
    params?: ListNotificationsParams,
 options?: SecondParameter<typeof sendRequest<InboxNotificationPage>>,) => {
      return sendRequest<InboxNotificationPage>(
      {url: `/notifications`, method: 'GET',
        params
    },
      options);
    }
  
export const getUnreadNotificationCount = (
    
 options?: SecondParameter<typeof sendRequest<UnreadNotificationCount>>,) => {
      return sendRequest<UnreadNotificationCount>(
      {url: `/notifications/unread-count`, method: 'GET'
    },
      options);
    }
  
export const markNotificationRead = (
    notificationId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/notifications/${notificationId}/read`, method: 'POST'
    },
      options);
    }
  
export const markAllNotificationsRead = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/notifications/read`, method: 'POST'
    },
      options);
    }
  
export const getNotificationSettings = (
    
 options?: SecondParameter<typeof sendRequest<NotificationSettings>>,) => {
      return sendRequest<NotificationSettings>(
      {url: `/me/notification-settings`, method: 'GET'
    },
      options);
    }
  
/**
 * @summary Set the channels of one kind of notification.
 */
export const updateNotificationSettings = (
    channelSettingsInput: ChannelSettingsInput,
 options?: SecondParameter<typeof sendRequest<NotificationSettings>>,) => {
      return sendRequest<NotificationSettings>(
      {url: `/me/notification-settings`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: channelSettingsInput
    },
      options);
    }
  
export const createOffer = (
    offerCreationInput: OfferCreationInput,
 options?: SecondParameter<typeof sendRequest<OfferDraft>>,) => {
      return sendRequest<OfferDraft>(
      {url: `/offers`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: offerCreationInput
    },
      options);
    }
  
export const listOffers = (
    params?: ListOffersParams,
 options?: SecondParameter<typeof sendRequest<OfferSummaryPage>>,) => {
      return sendRequest<OfferSummaryPage>(
      {url: `/offers`, method: 'GET',
        params
    },
      options);
    }
  
export const listOfferBuyerSuggestions = (
    
 options?: SecondParameter<typeof sendRequest<BuyerSuggestionList>>,) => {
      return sendRequest<BuyerSuggestionList>(
      {url: `/offers/buyer-suggestions`, method: 'GET'
    },
      options);
    }
  
export const getOfferDraft = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<OfferDraft>>,) => {
      return sendRequest<OfferDraft>(
      {url: `/offers/${offerId}/draft`, method: 'GET'
    },
      options);
    }
  
export const saveOfferDraft = (
    offerId: string,
    offerDraftInput: OfferDraftInput,
 options?: SecondParameter<typeof sendRequest<OfferDraft>>,) => {
      return sendRequest<OfferDraft>(
      {url: `/offers/${offerId}/draft`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: offerDraftInput
    },
      options);
    }
  
export const checkOfferMls = (
    offerId: string,
    mlsCheckInput: MlsCheckInput,
 options?: SecondParameter<typeof sendRequest<OfferDraft>>,) => {
      return sendRequest<OfferDraft>(
      {url: `/offers/${offerId}/mls-check`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: mlsCheckInput
    },
      options);
    }
  
export const prefillOfferBuyers = (
    offerId: string,
    buyerSourceInput: BuyerSourceInput,
 options?: SecondParameter<typeof sendRequest<OfferDraft>>,) => {
      return sendRequest<OfferDraft>(
      {url: `/offers/${offerId}/buyer-prefill`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: buyerSourceInput
    },
      options);
    }
  
export const generateOffer = (
    offerId: string,
    generationInput: GenerationInput,
 options?: SecondParameter<typeof sendRequest<GenerationResult>>,) => {
      return sendRequest<GenerationResult>(
      {url: `/offers/${offerId}/versions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: generationInput
    },
      options);
    }
  
export const addOfferDocument = (
    offerId: string,
    fileUpload: FileUpload,
    params: AddOfferDocumentParams,
 options?: SecondParameter<typeof sendRequest<OfferDraft>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<OfferDraft>(
      {url: `/offers/${offerId}/documents`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData,
        params
    },
      options);
    }
  
export const updateOfferDocument = (
    offerDocumentId: string,
    offerDocumentChoiceInput: OfferDocumentChoiceInput,
 options?: SecondParameter<typeof sendRequest<OfferDraft>>,) => {
      return sendRequest<OfferDraft>(
      {url: `/offer-documents/${offerDocumentId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: offerDocumentChoiceInput
    },
      options);
    }
  
export const uploadOfferDocumentFile = (
    offerDocumentId: string,
    fileUpload: FileUpload,
 options?: SecondParameter<typeof sendRequest<OfferDraft>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<OfferDraft>(
      {url: `/offer-documents/${offerDocumentId}/file`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
export const getOfferDocumentContent = (
    offerDocumentId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/offer-documents/${offerDocumentId}/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getOfferDocumentPage = (
    offerDocumentId: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/offer-documents/${offerDocumentId}/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const countOffers = (
    
 options?: SecondParameter<typeof sendRequest<OfferCounts>>,) => {
      return sendRequest<OfferCounts>(
      {url: `/offers/counts`, method: 'GET'
    },
      options);
    }
  
export const getOffer = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers/${offerId}`, method: 'GET'
    },
      options);
    }
  
export const deleteOffer = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/offers/${offerId}`, method: 'DELETE'
    },
      options);
    }
  
export const recordOfferCounter = (
    offerId: string,
    counterInput: CounterInput,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers/${offerId}/counters`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: counterInput
    },
      options);
    }
  
export const endOffer = (
    offerId: string,
    offerOutcomeInput: OfferOutcomeInput,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers/${offerId}/outcome`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: offerOutcomeInput
    },
      options);
    }
  
export const getOfferVersion = (
    offerVersionId: string,
 options?: SecondParameter<typeof sendRequest<OfferVersionDetail>>,) => {
      return sendRequest<OfferVersionDetail>(
      {url: `/offer-versions/${offerVersionId}`, method: 'GET'
    },
      options);
    }
  
export const getOfferVersionContent = (
    offerVersionId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/offer-versions/${offerVersionId}/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getOfferVersionPage = (
    offerVersionId: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/offer-versions/${offerVersionId}/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const attachOfferVersion = (
    offerVersionId: string,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offer-versions/${offerVersionId}/attachment`, method: 'PUT'
    },
      options);
    }
  
export const emailOfferVersion = (
    offerVersionId: string,
    offerEmailInput: OfferEmailInput,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offer-versions/${offerVersionId}/emails`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: offerEmailInput
    },
      options);
    }
  
export const markOfferVersionSent = (
    offerVersionId: string,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offer-versions/${offerVersionId}/sent`, method: 'PUT'
    },
      options);
    }
  
export const uploadOfferCounterFile = (
    offerVersionId: string,
    fileUpload: FileUpload,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<OfferDetail>(
      {url: `/offer-versions/${offerVersionId}/counter-file`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
export const uploadOfferExecutedCopy = (
    offerVersionId: string,
    fileUpload: FileUpload,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<OfferDetail>(
      {url: `/offer-versions/${offerVersionId}/executed-copy`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
export const previewOfferAcceptance = (
    offerVersionId: string,
    offerAcceptanceInput: OfferAcceptanceInput,
 options?: SecondParameter<typeof sendRequest<OfferAcceptancePreview>>,) => {
      return sendRequest<OfferAcceptancePreview>(
      {url: `/offer-versions/${offerVersionId}/acceptance-preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: offerAcceptanceInput
    },
      options);
    }
  
export const acceptOfferVersion = (
    offerVersionId: string,
    offerAcceptanceInput: OfferAcceptanceInput,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offer-versions/${offerVersionId}/acceptance`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: offerAcceptanceInput
    },
      options);
    }
  
export const downloadOfferPacket = (
    packetToken: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/public/offer-packets/${packetToken}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getOfferDefaults = (
    officeId: string,
 options?: SecondParameter<typeof sendRequest<OfferDefaults>>,) => {
      return sendRequest<OfferDefaults>(
      {url: `/offices/${officeId}/offer-defaults`, method: 'GET'
    },
      options);
    }
  
export const saveOfferDefaults = (
    officeId: string,
    offerDefaultsInput: OfferDefaultsInput,
 options?: SecondParameter<typeof sendRequest<OfferDefaults>>,) => {
      return sendRequest<OfferDefaults>(
      {url: `/offices/${officeId}/offer-defaults`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: offerDefaultsInput
    },
      options);
    }
  
export const getPurchaseAgreement = (
    
 options?: SecondParameter<typeof sendRequest<PurchaseAgreementStatus>>,) => {
      return sendRequest<PurchaseAgreementStatus>(
      {url: `/purchase-agreement`, method: 'GET'
    },
      options);
    }
  
export const getPurchaseAgreementContent = (
    
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/purchase-agreement/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getPurchaseAgreementPage = (
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/purchase-agreement/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const approvePurchaseAgreement = (
    
 options?: SecondParameter<typeof sendRequest<PurchaseAgreementStatus>>,) => {
      return sendRequest<PurchaseAgreementStatus>(
      {url: `/purchase-agreement/approval`, method: 'PUT'
    },
      options);
    }
  
export const revokePurchaseAgreementApproval = (
    
 options?: SecondParameter<typeof sendRequest<PurchaseAgreementStatus>>,) => {
      return sendRequest<PurchaseAgreementStatus>(
      {url: `/purchase-agreement/approval`, method: 'DELETE'
    },
      options);
    }
  
/**
 * @summary Return every resource as one page.
 */
export const listResources = (
    
 options?: SecondParameter<typeof sendRequest<ResourcePage>>,) => {
      return sendRequest<ResourcePage>(
      {url: `/resources`, method: 'GET'
    },
      options);
    }
  
export const createResource = (
    resourceInput: ResourceInput,
 options?: SecondParameter<typeof sendRequest<Resource>>,) => {
      return sendRequest<Resource>(
      {url: `/resources`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: resourceInput
    },
      options);
    }
  
export const reorderResources = (
    resourceOrderInput: ResourceOrderInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/resources/order`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: resourceOrderInput
    },
      options);
    }
  
export const updateResource = (
    resourceId: string,
    resourceInput: ResourceInput,
 options?: SecondParameter<typeof sendRequest<Resource>>,) => {
      return sendRequest<Resource>(
      {url: `/resources/${resourceId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: resourceInput
    },
      options);
    }
  
export const deleteResource = (
    resourceId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/resources/${resourceId}`, method: 'DELETE'
    },
      options);
    }
  
export const listRosterMembers = (
    params?: ListRosterMembersParams,
 options?: SecondParameter<typeof sendRequest<RosterMemberPage>>,) => {
      return sendRequest<RosterMemberPage>(
      {url: `/roster`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * @summary A POST, because the search text can be a phone number, which must stay out of URLs.
 */
export const searchRosterMembers = (
    rosterSearchInput: RosterSearchInput,
 options?: SecondParameter<typeof sendRequest<RosterMemberPage>>,) => {
      return sendRequest<RosterMemberPage>(
      {url: `/roster/search`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: rosterSearchInput
    },
      options);
    }
  
export const getRosterSummary = (
    
 options?: SecondParameter<typeof sendRequest<RosterSummary>>,) => {
      return sendRequest<RosterSummary>(
      {url: `/roster/summary`, method: 'GET'
    },
      options);
    }
  
export const getRosterProfile = (
    userId: string,
 options?: SecondParameter<typeof sendRequest<RosterProfile>>,) => {
      return sendRequest<RosterProfile>(
      {url: `/roster/${userId}`, method: 'GET'
    },
      options);
    }
  
export const referClient = (
    userId: string,
    referralInput: ReferralInput,
 options?: SecondParameter<typeof sendRequest<Referral>>,) => {
      return sendRequest<Referral>(
      {url: `/roster/${userId}/referrals`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: referralInput
    },
      options);
    }
  
export const listReferrals = (
    params?: ListReferralsParams,
 options?: SecondParameter<typeof sendRequest<ReferralPage>>,) => {
      return sendRequest<ReferralPage>(
      {url: `/referrals`, method: 'GET',
        params
    },
      options);
    }
  
export const getShowingOverview = (
    
 options?: SecondParameter<typeof sendRequest<ShowingOverview>>,) => {
      return sendRequest<ShowingOverview>(
      {url: `/showings/overview`, method: 'GET'
    },
      options);
    }
  
export const listShowingHistory = (
    params?: ListShowingHistoryParams,
 options?: SecondParameter<typeof sendRequest<ShowingPage>>,) => {
      return sendRequest<ShowingPage>(
      {url: `/showings/history`, method: 'GET',
        params
    },
      options);
    }
  
export const setShowingPause = (
    showingPauseInput: ShowingPauseInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/showings/pause`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: showingPauseInput
    },
      options);
    }
  
export const getShowingFees = (
    params?: GetShowingFeesParams,
 options?: SecondParameter<typeof sendRequest<ShowingFeeStatement>>,) => {
      return sendRequest<ShowingFeeStatement>(
      {url: `/showings/fees`, method: 'GET',
        params
    },
      options);
    }
  
export const exportShowingFees = (
    params?: ExportShowingFeesParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/showings/fees/export`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }
  
export const createShowing = (
    showingRequestInput: ShowingRequestInput,
 options?: SecondParameter<typeof sendRequest<Showing>>,) => {
      return sendRequest<Showing>(
      {url: `/showings`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: showingRequestInput
    },
      options);
    }
  
export const getShowing = (
    showingRequestId: string,
 options?: SecondParameter<typeof sendRequest<Showing>>,) => {
      return sendRequest<Showing>(
      {url: `/showings/${showingRequestId}`, method: 'GET'
    },
      options);
    }
  
export const acceptShowing = (
    showingRequestId: string,
 options?: SecondParameter<typeof sendRequest<Showing>>,) => {
      return sendRequest<Showing>(
      {url: `/showings/${showingRequestId}/accept`, method: 'POST'
    },
      options);
    }
  
export const declineShowing = (
    showingRequestId: string,
 options?: SecondParameter<typeof sendRequest<Showing>>,) => {
      return sendRequest<Showing>(
      {url: `/showings/${showingRequestId}/decline`, method: 'POST'
    },
      options);
    }
  
export const cancelShowing = (
    showingRequestId: string,
 options?: SecondParameter<typeof sendRequest<Showing>>,) => {
      return sendRequest<Showing>(
      {url: `/showings/${showingRequestId}/cancel`, method: 'POST'
    },
      options);
    }
  
export const completeShowing = (
    showingRequestId: string,
    showingCompletionInput: ShowingCompletionInput,
 options?: SecondParameter<typeof sendRequest<Showing>>,) => {
      return sendRequest<Showing>(
      {url: `/showings/${showingRequestId}/complete`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: showingCompletionInput
    },
      options);
    }
  
export const getSigningPage = (
    signingToken: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/public/signing/${signingToken}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getSigningPageImage = (
    signingToken: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/public/signing/${signingToken}/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getSigningContent = (
    signingToken: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/public/signing/${signingToken}/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const signByLink = (
    signingToken: string,
    signatureInput: SignatureInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/public/signing/${signingToken}/signature`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signatureInput
    },
      options);
    }
  
export const declineByLink = (
    signingToken: string,
    declineSigningInput: DeclineSigningInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/public/signing/${signingToken}/decline`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: declineSigningInput
    },
      options);
    }
  
export const getSigningAsset = (
    assetName: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/public/signing-assets/${assetName}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
/**
 * @summary Describe a record that can be signed, with the latest request for its current file.
 */
export const getSigningState = (
    params: GetSigningStateParams,
 options?: SecondParameter<typeof sendRequest<SigningState>>,) => {
      return sendRequest<SigningState>(
      {url: `/signature-subject`, method: 'GET',
        params
    },
      options);
    }
  
export const getSignatureSubjectPage = (
    pageNumber: number,
    params: GetSignatureSubjectPageParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/signature-subject/pages/${pageNumber}`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }
  
export const uploadSignedCopy = (
    fileUpload: FileUpload,
    params: UploadSignedCopyParams,
 options?: SecondParameter<typeof sendRequest<SignatureRequest>>,) => {const formData = new FormData();
fileUpload.file.forEach(value => formData.append(`file`, value));

      return sendRequest<SignatureRequest>(
      {url: `/signature-subject/signed-copy`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData,
        params
    },
      options);
    }
  
/**
 * @summary List the latest request of each record on the transaction.
 */
export const listTransactionSignatureRequests = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<SignatureRequestList>>,) => {
      return sendRequest<SignatureRequestList>(
      {url: `/transactions/${transactionId}/signature-requests`, method: 'GET'
    },
      options);
    }
  
export const createSignatureRequest = (
    signatureRequestInput: SignatureRequestInput,
 options?: SecondParameter<typeof sendRequest<SignatureRequest>>,) => {
      return sendRequest<SignatureRequest>(
      {url: `/signature-requests`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signatureRequestInput
    },
      options);
    }
  
export const getSignatureRequest = (
    signatureRequestId: string,
 options?: SecondParameter<typeof sendRequest<SignatureRequest>>,) => {
      return sendRequest<SignatureRequest>(
      {url: `/signature-requests/${signatureRequestId}`, method: 'GET'
    },
      options);
    }
  
export const voidSignatureRequest = (
    signatureRequestId: string,
 options?: SecondParameter<typeof sendRequest<SignatureRequest>>,) => {
      return sendRequest<SignatureRequest>(
      {url: `/signature-requests/${signatureRequestId}/void`, method: 'POST'
    },
      options);
    }
  
export const getSignatureRequestContent = (
    signatureRequestId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/signature-requests/${signatureRequestId}/content`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const getSignatureRequestPage = (
    signatureRequestId: string,
    pageNumber: number,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/signature-requests/${signatureRequestId}/pages/${pageNumber}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
/**
 * @summary Email the signer's link, for the first time or as a reminder.
 */
export const sendSignerLink = (
    signerId: string,
    signingLinkInput: SigningLinkInput,
 options?: SecondParameter<typeof sendRequest<SignatureRequest>>,) => {
      return sendRequest<SignatureRequest>(
      {url: `/signers/${signerId}/link`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signingLinkInput
    },
      options);
    }
  
export const signInPerson = (
    signerId: string,
    signatureInput: SignatureInput,
 options?: SecondParameter<typeof sendRequest<SignatureRequest>>,) => {
      return sendRequest<SignatureRequest>(
      {url: `/signers/${signerId}/signature`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signatureInput
    },
      options);
    }
  
export const declineInPerson = (
    signerId: string,
    declineSigningInput: DeclineSigningInput,
 options?: SecondParameter<typeof sendRequest<SignatureRequest>>,) => {
      return sendRequest<SignatureRequest>(
      {url: `/signers/${signerId}/decline`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: declineSigningInput
    },
      options);
    }
  
export const startSsoSignIn = (
    ssoStartInput: SsoStartInput,
 options?: SecondParameter<typeof sendRequest<SsoRedirect>>,) => {
      return sendRequest<SsoRedirect>(
      {url: `/auth/sso/start`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: ssoStartInput
    },
      options);
    }
  
export const receiveOauthCallback = (
    brokerageId: string,
 options?: SecondParameter<typeof sendRequest<DefaultErrorResponse>>,) => {
      return sendRequest<DefaultErrorResponse>(
      {url: `/auth/sso/${brokerageId}/callback`, method: 'GET'
    },
      options);
    }
  
export const receiveSamlCallback = (
    brokerageId: string,
 options?: SecondParameter<typeof sendRequest<DefaultErrorResponse>>,) => {
      return sendRequest<DefaultErrorResponse>(
      {url: `/auth/sso/${brokerageId}/callback`, method: 'POST'
    },
      options);
    }
  
export const getSamlMetadata = (
    brokerageId: string,
 options?: SecondParameter<typeof sendRequest<DefaultErrorResponse>>,) => {
      return sendRequest<DefaultErrorResponse>(
      {url: `/auth/sso/${brokerageId}/metadata`, method: 'GET'
    },
      options);
    }
  
export const completeSsoSignIn = (
    ssoExchangeInput: SsoExchangeInput,
 options?: SecondParameter<typeof sendRequest<TokenPair>>,) => {
      return sendRequest<TokenPair>(
      {url: `/auth/sso/exchange`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: ssoExchangeInput
    },
      options);
    }
  
export const getSsoSettings = (
    
 options?: SecondParameter<typeof sendRequest<SsoSettings>>,) => {
      return sendRequest<SsoSettings>(
      {url: `/admin/sso`, method: 'GET'
    },
      options);
    }
  
export const saveSsoConnection = (
    ssoConnectionInput: SsoConnectionInput,
 options?: SecondParameter<typeof sendRequest<SsoSettings>>,) => {
      return sendRequest<SsoSettings>(
      {url: `/admin/sso/connection`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: ssoConnectionInput
    },
      options);
    }
  
export const removeSsoConnection = (
    
 options?: SecondParameter<typeof sendRequest<SsoSettings>>,) => {
      return sendRequest<SsoSettings>(
      {url: `/admin/sso/connection`, method: 'DELETE'
    },
      options);
    }
  
export const startSsoTest = (
    ssoFlowInput: SsoFlowInput,
 options?: SecondParameter<typeof sendRequest<SsoRedirect>>,) => {
      return sendRequest<SsoRedirect>(
      {url: `/admin/sso/test`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: ssoFlowInput
    },
      options);
    }
  
export const setSsoEnforcement = (
    ssoEnforcementInput: SsoEnforcementInput,
 options?: SecondParameter<typeof sendRequest<SsoSettings>>,) => {
      return sendRequest<SsoSettings>(
      {url: `/admin/sso/enforcement`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: ssoEnforcementInput
    },
      options);
    }
  
export const listTimeOfSaleItems = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<ChecklistItemPage>>,) => {
      return sendRequest<ChecklistItemPage>(
      {url: `/transactions/${transactionId}/time-of-sale-items`, method: 'GET'
    },
      options);
    }
  
export const createTimeOfSaleItem = (
    transactionId: string,
    timeOfSaleItemInput: TimeOfSaleItemInput,
 options?: SecondParameter<typeof sendRequest<ChecklistItemPage>>,) => {
      return sendRequest<ChecklistItemPage>(
      {url: `/transactions/${transactionId}/time-of-sale-items`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: timeOfSaleItemInput
    },
      options);
    }
  
export const updateTimeOfSaleItem = (
    timeOfSaleItemId: string,
    timeOfSaleItemPatchInput: TimeOfSaleItemPatchInput,
 options?: SecondParameter<typeof sendRequest<ChecklistItemPage>>,) => {
      return sendRequest<ChecklistItemPage>(
      {url: `/time-of-sale-items/${timeOfSaleItemId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: timeOfSaleItemPatchInput
    },
      options);
    }
  
export const deleteTimeOfSaleItem = (
    timeOfSaleItemId: string,
 options?: SecondParameter<typeof sendRequest<ChecklistItemPage>>,) => {
      return sendRequest<ChecklistItemPage>(
      {url: `/time-of-sale-items/${timeOfSaleItemId}`, method: 'DELETE'
    },
      options);
    }
  
export const listTimeOfSaleRules = (
    
 options?: SecondParameter<typeof sendRequest<TimeOfSaleRulePage>>,) => {
      return sendRequest<TimeOfSaleRulePage>(
      {url: `/time-of-sale-rules`, method: 'GET'
    },
      options);
    }
  
export const createTimeOfSaleRule = (
    timeOfSaleRuleInput: TimeOfSaleRuleInput,
 options?: SecondParameter<typeof sendRequest<TimeOfSaleRule>>,) => {
      return sendRequest<TimeOfSaleRule>(
      {url: `/time-of-sale-rules`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: timeOfSaleRuleInput
    },
      options);
    }
  
export const updateTimeOfSaleRule = (
    timeOfSaleRuleId: string,
    timeOfSaleRuleInput: TimeOfSaleRuleInput,
 options?: SecondParameter<typeof sendRequest<TimeOfSaleRule>>,) => {
      return sendRequest<TimeOfSaleRule>(
      {url: `/time-of-sale-rules/${timeOfSaleRuleId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: timeOfSaleRuleInput
    },
      options);
    }
  
export const deleteTimeOfSaleRule = (
    timeOfSaleRuleId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/time-of-sale-rules/${timeOfSaleRuleId}`, method: 'DELETE'
    },
      options);
    }
  
export const listTransactionActivities = (
    transactionId: string,
    params?: ListTransactionActivitiesParams,
 options?: SecondParameter<typeof sendRequest<TransactionActivityPage>>,) => {
      return sendRequest<TransactionActivityPage>(
      {url: `/transactions/${transactionId}/activities`, method: 'GET',
        params
    },
      options);
    }
  
export const listParties = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<PartyPage>>,) => {
      return sendRequest<PartyPage>(
      {url: `/transactions/${transactionId}/parties`, method: 'GET'
    },
      options);
    }
  
export const createParty = (
    transactionId: string,
    partyInput: PartyInput,
 options?: SecondParameter<typeof sendRequest<Party>>,) => {
      return sendRequest<Party>(
      {url: `/transactions/${transactionId}/parties`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: partyInput
    },
      options);
    }
  
export const updateParty = (
    partyId: string,
    partyInput: PartyInput,
 options?: SecondParameter<typeof sendRequest<Party>>,) => {
      return sendRequest<Party>(
      {url: `/parties/${partyId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: partyInput
    },
      options);
    }
  
export const deleteParty = (
    partyId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/parties/${partyId}`, method: 'DELETE'
    },
      options);
    }
  
export const listEarlierContacts = (
    params?: ListEarlierContactsParams,
 options?: SecondParameter<typeof sendRequest<EarlierContactPage>>,) => {
      return sendRequest<EarlierContactPage>(
      {url: `/earlier-contacts`, method: 'GET',
        params
    },
      options);
    }
  
export const listUtilities = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<UtilityPage>>,) => {
      return sendRequest<UtilityPage>(
      {url: `/transactions/${transactionId}/utilities`, method: 'GET'
    },
      options);
    }
  
export const createUtility = (
    transactionId: string,
    utilityInput: UtilityInput,
 options?: SecondParameter<typeof sendRequest<Utility>>,) => {
      return sendRequest<Utility>(
      {url: `/transactions/${transactionId}/utilities`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: utilityInput
    },
      options);
    }
  
export const updateUtility = (
    utilityId: string,
    utilityInput: UtilityInput,
 options?: SecondParameter<typeof sendRequest<Utility>>,) => {
      return sendRequest<Utility>(
      {url: `/utilities/${utilityId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: utilityInput
    },
      options);
    }
  
export const deleteUtility = (
    utilityId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/utilities/${utilityId}`, method: 'DELETE'
    },
      options);
    }
  
export const listOffices = (
    params?: ListOfficesParams,
 options?: SecondParameter<typeof sendRequest<OfficePage>>,) => {
      return sendRequest<OfficePage>(
      {url: `/offices`, method: 'GET',
        params
    },
      options);
    }
  
export const listVendors = (
    params?: ListVendorsParams,
 options?: SecondParameter<typeof sendRequest<VendorPage>>,) => {
      return sendRequest<VendorPage>(
      {url: `/vendors`, method: 'GET',
        params
    },
      options);
    }
  
export const createVendor = (
    vendorInput: VendorInput,
 options?: SecondParameter<typeof sendRequest<Vendor>>,) => {
      return sendRequest<Vendor>(
      {url: `/vendors`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: vendorInput
    },
      options);
    }
  
/**
 * @summary Return every category, including empty ones, as one page.
 */
export const listVendorCategories = (
    
 options?: SecondParameter<typeof sendRequest<VendorTradeCountPage>>,) => {
      return sendRequest<VendorTradeCountPage>(
      {url: `/vendors/categories`, method: 'GET'
    },
      options);
    }
  
/**
 * @summary Return the vendors with a similar name, or the same phone or email. Nothing is saved.
 */
export const findDuplicateVendors = (
    vendorInput: VendorInput,
 options?: SecondParameter<typeof sendRequest<VendorPage>>,) => {
      return sendRequest<VendorPage>(
      {url: `/vendors/duplicate-checks`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: vendorInput
    },
      options);
    }
  
export const getVendor = (
    vendorId: string,
 options?: SecondParameter<typeof sendRequest<VendorDetail>>,) => {
      return sendRequest<VendorDetail>(
      {url: `/vendors/${vendorId}`, method: 'GET'
    },
      options);
    }
  
export const updateVendor = (
    vendorId: string,
    vendorInput: VendorInput,
 options?: SecondParameter<typeof sendRequest<Vendor>>,) => {
      return sendRequest<Vendor>(
      {url: `/vendors/${vendorId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: vendorInput
    },
      options);
    }
  
export const setVendorVisibility = (
    vendorId: string,
    vendorVisibilityInput: VendorVisibilityInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/vendors/${vendorId}/visibility`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: vendorVisibilityInput
    },
      options);
    }
  
export const listVendorReviews = (
    vendorId: string,
    params?: ListVendorReviewsParams,
 options?: SecondParameter<typeof sendRequest<VendorReviewPage>>,) => {
      return sendRequest<VendorReviewPage>(
      {url: `/vendors/${vendorId}/reviews`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * @summary Create the caller's review, or replace it.
 */
export const saveVendorReview = (
    vendorId: string,
    vendorReviewInput: VendorReviewInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/vendors/${vendorId}/review`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: vendorReviewInput
    },
      options);
    }
  
export const deleteVendorReview = (
    vendorId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/vendors/${vendorId}/review`, method: 'DELETE'
    },
      options);
    }
  
export const listAddressSuggestions = (
    params: ListAddressSuggestionsParams,
 options?: SecondParameter<typeof sendRequest<AddressSuggestionList>>,) => {
      return sendRequest<AddressSuggestionList>(
      {url: `/addresses/suggestions`, method: 'GET',
        params
    },
      options);
    }
  
export const listArchivedTransactions = (
    params?: ListArchivedTransactionsParams,
 options?: SecondParameter<typeof sendRequest<TransactionOverviewPage>>,) => {
      return sendRequest<TransactionOverviewPage>(
      {url: `/archived-transactions`, method: 'GET',
        params
    },
      options);
    }
  
export const restoreTransaction = (
    archivedTransactionId: string,
 options?: SecondParameter<typeof sendRequest<TransactionOverview>>,) => {
      return sendRequest<TransactionOverview>(
      {url: `/archived-transactions/${archivedTransactionId}/restore`, method: 'POST'
    },
      options);
    }
  
/**
 * @summary Download the transaction's documents and a summary as one ZIP archive.
 */
export const exportTransaction = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/transactions/${transactionId}/export`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
export const listTransactions = (
    params?: ListTransactionsParams,
 options?: SecondParameter<typeof sendRequest<TransactionOverviewPage>>,) => {
      return sendRequest<TransactionOverviewPage>(
      {url: `/transactions`, method: 'GET',
        params
    },
      options);
    }
  
export const createTransaction = (
    transactionInput: TransactionInput,
 options?: SecondParameter<typeof sendRequest<TransactionOverview>>,) => {
      return sendRequest<TransactionOverview>(
      {url: `/transactions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: transactionInput
    },
      options);
    }
  
export const countTransactions = (
    params?: CountTransactionsParams,
 options?: SecondParameter<typeof sendRequest<TransactionCounts>>,) => {
      return sendRequest<TransactionCounts>(
      {url: `/transactions/counts`, method: 'GET',
        params
    },
      options);
    }
  
export const getTransaction = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<TransactionOverview>>,) => {
      return sendRequest<TransactionOverview>(
      {url: `/transactions/${transactionId}`, method: 'GET'
    },
      options);
    }
  
export const updateTransaction = (
    transactionId: string,
    transactionPatchInput: TransactionPatchInput,
 options?: SecondParameter<typeof sendRequest<TransactionOverview>>,) => {
      return sendRequest<TransactionOverview>(
      {url: `/transactions/${transactionId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: transactionPatchInput
    },
      options);
    }
  
export const deleteTransaction = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/transactions/${transactionId}`, method: 'DELETE'
    },
      options);
    }
  
export const changeTransactionStatus = (
    transactionId: string,
    statusChangeInput: StatusChangeInput,
 options?: SecondParameter<typeof sendRequest<TransactionOverview>>,) => {
      return sendRequest<TransactionOverview>(
      {url: `/transactions/${transactionId}/status`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: statusChangeInput
    },
      options);
    }
  
export const moveContractDates = (
    transactionId: string,
    contractDatesInput: ContractDatesInput,
 options?: SecondParameter<typeof sendRequest<TransactionOverview>>,) => {
      return sendRequest<TransactionOverview>(
      {url: `/transactions/${transactionId}/contract-dates`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: contractDatesInput
    },
      options);
    }
  
export type ListDevicesResult = NonNullable<Awaited<ReturnType<typeof listDevices>>>
export type SignOutOtherDevicesResult = NonNullable<Awaited<ReturnType<typeof signOutOtherDevices>>>
export type SignOutDeviceResult = NonNullable<Awaited<ReturnType<typeof signOutDevice>>>
export type GetSecurityFactorsResult = NonNullable<Awaited<ReturnType<typeof getSecurityFactors>>>
export type ReauthenticateResult = NonNullable<Awaited<ReturnType<typeof reauthenticate>>>
export type ChangePasswordResult = NonNullable<Awaited<ReturnType<typeof changePassword>>>
export type StartAuthenticatorSetupResult = NonNullable<Awaited<ReturnType<typeof startAuthenticatorSetup>>>
export type RemoveAuthenticatorResult = NonNullable<Awaited<ReturnType<typeof removeAuthenticator>>>
export type ConfirmAuthenticatorResult = NonNullable<Awaited<ReturnType<typeof confirmAuthenticator>>>
export type CreateRecoveryCodesResult = NonNullable<Awaited<ReturnType<typeof createRecoveryCodes>>>
export type ListPasskeysResult = NonNullable<Awaited<ReturnType<typeof listPasskeys>>>
export type AddPasskeyResult = NonNullable<Awaited<ReturnType<typeof addPasskey>>>
export type StartPasskeyRegistrationResult = NonNullable<Awaited<ReturnType<typeof startPasskeyRegistration>>>
export type RenamePasskeyResult = NonNullable<Awaited<ReturnType<typeof renamePasskey>>>
export type RemovePasskeyResult = NonNullable<Awaited<ReturnType<typeof removePasskey>>>
export type UpdateProfileResult = NonNullable<Awaited<ReturnType<typeof updateProfile>>>
export type GetMeResult = NonNullable<Awaited<ReturnType<typeof getMe>>>
export type ReplaceProfilePhotoResult = NonNullable<Awaited<ReturnType<typeof replaceProfilePhoto>>>
export type RemoveProfilePhotoResult = NonNullable<Awaited<ReturnType<typeof removeProfilePhoto>>>
export type GetMemberPhotoResult = NonNullable<Awaited<ReturnType<typeof getMemberPhoto>>>
export type RequestPasswordResetResult = NonNullable<Awaited<ReturnType<typeof requestPasswordReset>>>
export type ShowAccountLinkPageResult = NonNullable<Awaited<ReturnType<typeof showAccountLinkPage>>>
export type LookUpAccountLinkResult = NonNullable<Awaited<ReturnType<typeof lookUpAccountLink>>>
export type SetPasswordFromLinkResult = NonNullable<Awaited<ReturnType<typeof setPasswordFromLink>>>
export type GetLocalityResult = NonNullable<Awaited<ReturnType<typeof getLocality>>>
export type ListManagedMembersResult = NonNullable<Awaited<ReturnType<typeof listManagedMembers>>>
export type InviteMemberResult = NonNullable<Awaited<ReturnType<typeof inviteMember>>>
export type PreviewMemberImportResult = NonNullable<Awaited<ReturnType<typeof previewMemberImport>>>
export type InviteMembersResult = NonNullable<Awaited<ReturnType<typeof inviteMembers>>>
export type GetManagedMemberResult = NonNullable<Awaited<ReturnType<typeof getManagedMember>>>
export type UpdateMemberResult = NonNullable<Awaited<ReturnType<typeof updateMember>>>
export type GetMemberAccountSummaryResult = NonNullable<Awaited<ReturnType<typeof getMemberAccountSummary>>>
export type ResendInvitationResult = NonNullable<Awaited<ReturnType<typeof resendInvitation>>>
export type ResetMemberSignInResult = NonNullable<Awaited<ReturnType<typeof resetMemberSignIn>>>
export type DeactivateMemberResult = NonNullable<Awaited<ReturnType<typeof deactivateMember>>>
export type ReactivateMemberResult = NonNullable<Awaited<ReturnType<typeof reactivateMember>>>
export type ReassignMemberWorkResult = NonNullable<Awaited<ReturnType<typeof reassignMemberWork>>>
export type CreateOfficeResult = NonNullable<Awaited<ReturnType<typeof createOffice>>>
export type UpdateOfficeResult = NonNullable<Awaited<ReturnType<typeof updateOffice>>>
export type UpdateFeaturesResult = NonNullable<Awaited<ReturnType<typeof updateFeatures>>>
export type GetBrokerageDetailsResult = NonNullable<Awaited<ReturnType<typeof getBrokerageDetails>>>
export type UpdateBrokerageDetailsResult = NonNullable<Awaited<ReturnType<typeof updateBrokerageDetails>>>
export type GetSetupProgressResult = NonNullable<Awaited<ReturnType<typeof getSetupProgress>>>
export type ListIntegrationReportsResult = NonNullable<Awaited<ReturnType<typeof listIntegrationReports>>>
export type ListAuditEntriesResult = NonNullable<Awaited<ReturnType<typeof listAuditEntries>>>
export type GetAppleAppSiteAssociationResult = NonNullable<Awaited<ReturnType<typeof getAppleAppSiteAssociation>>>
export type GetAndroidAssetLinksResult = NonNullable<Awaited<ReturnType<typeof getAndroidAssetLinks>>>
export type LookUpBrokerageResult = NonNullable<Awaited<ReturnType<typeof lookUpBrokerage>>>
export type StartPasswordSignInResult = NonNullable<Awaited<ReturnType<typeof startPasswordSignIn>>>
export type CompletePasswordSignInResult = NonNullable<Awaited<ReturnType<typeof completePasswordSignIn>>>
export type StartPasskeySignInResult = NonNullable<Awaited<ReturnType<typeof startPasskeySignIn>>>
export type CompletePasskeySignInResult = NonNullable<Awaited<ReturnType<typeof completePasskeySignIn>>>
export type RefreshTokensResult = NonNullable<Awaited<ReturnType<typeof refreshTokens>>>
export type EndLoginSessionResult = NonNullable<Awaited<ReturnType<typeof endLoginSession>>>
export type ListBuyerAgreementFormQuestionsResult = NonNullable<Awaited<ReturnType<typeof listBuyerAgreementFormQuestions>>>
export type ListBuyerAgreementsResult = NonNullable<Awaited<ReturnType<typeof listBuyerAgreements>>>
export type CreateBuyerAgreementResult = NonNullable<Awaited<ReturnType<typeof createBuyerAgreement>>>
export type GetBuyerAgreementResult = NonNullable<Awaited<ReturnType<typeof getBuyerAgreement>>>
export type UpdateBuyerAgreementResult = NonNullable<Awaited<ReturnType<typeof updateBuyerAgreement>>>
export type DeleteBuyerAgreementResult = NonNullable<Awaited<ReturnType<typeof deleteBuyerAgreement>>>
export type CancelBuyerAgreementResult = NonNullable<Awaited<ReturnType<typeof cancelBuyerAgreement>>>
export type GetBuyerAgreementContentResult = NonNullable<Awaited<ReturnType<typeof getBuyerAgreementContent>>>
export type GetBuyerAgreementPageResult = NonNullable<Awaited<ReturnType<typeof getBuyerAgreementPage>>>
export type GetAccountingConnectionResult = NonNullable<Awaited<ReturnType<typeof getAccountingConnection>>>
export type ConnectAccountingFeedResult = NonNullable<Awaited<ReturnType<typeof connectAccountingFeed>>>
export type DisconnectAccountingFeedResult = NonNullable<Awaited<ReturnType<typeof disconnectAccountingFeed>>>
export type ImportCommissionFileResult = NonNullable<Awaited<ReturnType<typeof importCommissionFile>>>
export type ListCommissionsResult = NonNullable<Awaited<ReturnType<typeof listCommissions>>>
export type GetCommissionSummaryResult = NonNullable<Awaited<ReturnType<typeof getCommissionSummary>>>
export type RequestCommissionSyncResult = NonNullable<Awaited<ReturnType<typeof requestCommissionSync>>>
export type LinkCommissionResult = NonNullable<Awaited<ReturnType<typeof linkCommission>>>
export type ListFoldersResult = NonNullable<Awaited<ReturnType<typeof listFolders>>>
export type CreateFolderResult = NonNullable<Awaited<ReturnType<typeof createFolder>>>
export type UpdateFolderResult = NonNullable<Awaited<ReturnType<typeof updateFolder>>>
export type DeleteFolderResult = NonNullable<Awaited<ReturnType<typeof deleteFolder>>>
export type UploadCompanyDocumentResult = NonNullable<Awaited<ReturnType<typeof uploadCompanyDocument>>>
export type ListCompanyDocumentsResult = NonNullable<Awaited<ReturnType<typeof listCompanyDocuments>>>
export type UpdateCompanyDocumentResult = NonNullable<Awaited<ReturnType<typeof updateCompanyDocument>>>
export type DeleteCompanyDocumentResult = NonNullable<Awaited<ReturnType<typeof deleteCompanyDocument>>>
export type GetCompanyDocumentContentResult = NonNullable<Awaited<ReturnType<typeof getCompanyDocumentContent>>>
export type GetCompanyDocumentThumbnailResult = NonNullable<Awaited<ReturnType<typeof getCompanyDocumentThumbnail>>>
export type GetCompanyDocumentPageResult = NonNullable<Awaited<ReturnType<typeof getCompanyDocumentPage>>>
export type GetContractOverviewResult = NonNullable<Awaited<ReturnType<typeof getContractOverview>>>
export type MarkUnderContractResult = NonNullable<Awaited<ReturnType<typeof markUnderContract>>>
export type PreviewAmendmentResult = NonNullable<Awaited<ReturnType<typeof previewAmendment>>>
export type CreateAmendmentResult = NonNullable<Awaited<ReturnType<typeof createAmendment>>>
export type MarkAmendmentSignedResult = NonNullable<Awaited<ReturnType<typeof markAmendmentSigned>>>
export type WithdrawAmendmentResult = NonNullable<Awaited<ReturnType<typeof withdrawAmendment>>>
export type DownloadAmendmentResult = NonNullable<Awaited<ReturnType<typeof downloadAmendment>>>
export type GetAmendmentPageResult = NonNullable<Awaited<ReturnType<typeof getAmendmentPage>>>
export type TerminateContractResult = NonNullable<Awaited<ReturnType<typeof terminateContract>>>
export type UpdateEarnestOutcomeResult = NonNullable<Awaited<ReturnType<typeof updateEarnestOutcome>>>
export type GetReceivedOfferOverviewResult = NonNullable<Awaited<ReturnType<typeof getReceivedOfferOverview>>>
export type RecordReceivedOfferResult = NonNullable<Awaited<ReturnType<typeof recordReceivedOffer>>>
export type UpdateReceivedOfferResult = NonNullable<Awaited<ReturnType<typeof updateReceivedOffer>>>
export type DeleteReceivedOfferResult = NonNullable<Awaited<ReturnType<typeof deleteReceivedOffer>>>
export type SetReceivedOfferStatusResult = NonNullable<Awaited<ReturnType<typeof setReceivedOfferStatus>>>
export type PreviewReceivedOfferAcceptanceResult = NonNullable<Awaited<ReturnType<typeof previewReceivedOfferAcceptance>>>
export type AcceptReceivedOfferResult = NonNullable<Awaited<ReturnType<typeof acceptReceivedOffer>>>
export type UpdateSellerCostsResult = NonNullable<Awaited<ReturnType<typeof updateSellerCosts>>>
export type CreateComparisonExportResult = NonNullable<Awaited<ReturnType<typeof createComparisonExport>>>
export type GetComparisonExportResult = NonNullable<Awaited<ReturnType<typeof getComparisonExport>>>
export type GetHealthResult = NonNullable<Awaited<ReturnType<typeof getHealth>>>
export type GetAuthenticatedHealthResult = NonNullable<Awaited<ReturnType<typeof getAuthenticatedHealth>>>
export type CalculateDeadlineResult = NonNullable<Awaited<ReturnType<typeof calculateDeadline>>>
export type GetCountingSettingsResult = NonNullable<Awaited<ReturnType<typeof getCountingSettings>>>
export type SetOfficeCountingRuleResult = NonNullable<Awaited<ReturnType<typeof setOfficeCountingRule>>>
export type ListTransactionDeadlinesResult = NonNullable<Awaited<ReturnType<typeof listTransactionDeadlines>>>
export type CreateDeadlineResult = NonNullable<Awaited<ReturnType<typeof createDeadline>>>
export type ListAgendaDeadlinesResult = NonNullable<Awaited<ReturnType<typeof listAgendaDeadlines>>>
export type ListDeadlineRemindersResult = NonNullable<Awaited<ReturnType<typeof listDeadlineReminders>>>
export type GetDeadlineResult = NonNullable<Awaited<ReturnType<typeof getDeadline>>>
export type UpdateDeadlineResult = NonNullable<Awaited<ReturnType<typeof updateDeadline>>>
export type DeleteDeadlineResult = NonNullable<Awaited<ReturnType<typeof deleteDeadline>>>
export type GetTimelineDefaultsResult = NonNullable<Awaited<ReturnType<typeof getTimelineDefaults>>>
export type PreviewTimelineResult = NonNullable<Awaited<ReturnType<typeof previewTimeline>>>
export type PreviewTimelineMoveResult = NonNullable<Awaited<ReturnType<typeof previewTimelineMove>>>
export type CreateDncCheckResult = NonNullable<Awaited<ReturnType<typeof createDncCheck>>>
export type ListOwnDncInquiriesResult = NonNullable<Awaited<ReturnType<typeof listOwnDncInquiries>>>
export type SearchDncInquiriesResult = NonNullable<Awaited<ReturnType<typeof searchDncInquiries>>>
export type ExportDncInquiriesResult = NonNullable<Awaited<ReturnType<typeof exportDncInquiries>>>
export type CreateDncEntryResult = NonNullable<Awaited<ReturnType<typeof createDncEntry>>>
export type SearchDncEntriesResult = NonNullable<Awaited<ReturnType<typeof searchDncEntries>>>
export type ImportDncEntriesResult = NonNullable<Awaited<ReturnType<typeof importDncEntries>>>
export type ExportDncEntriesResult = NonNullable<Awaited<ReturnType<typeof exportDncEntries>>>
export type DeleteDncEntryResult = NonNullable<Awaited<ReturnType<typeof deleteDncEntry>>>
export type GetDncNationalListResult = NonNullable<Awaited<ReturnType<typeof getDncNationalList>>>
export type UpdateDncSubscriptionResult = NonNullable<Awaited<ReturnType<typeof updateDncSubscription>>>
export type CreateDncImportResult = NonNullable<Awaited<ReturnType<typeof createDncImport>>>
export type GetDncImportResult = NonNullable<Awaited<ReturnType<typeof getDncImport>>>
export type ConfirmDncImportResult = NonNullable<Awaited<ReturnType<typeof confirmDncImport>>>
export type DeclineDncImportResult = NonNullable<Awaited<ReturnType<typeof declineDncImport>>>
export type ListTransactionDocumentsResult = NonNullable<Awaited<ReturnType<typeof listTransactionDocuments>>>
export type UploadTransactionDocumentResult = NonNullable<Awaited<ReturnType<typeof uploadTransactionDocument>>>
export type GetTransactionDocumentResult = NonNullable<Awaited<ReturnType<typeof getTransactionDocument>>>
export type RenameTransactionDocumentResult = NonNullable<Awaited<ReturnType<typeof renameTransactionDocument>>>
export type DeleteTransactionDocumentResult = NonNullable<Awaited<ReturnType<typeof deleteTransactionDocument>>>
export type RestoreTransactionDocumentResult = NonNullable<Awaited<ReturnType<typeof restoreTransactionDocument>>>
export type GetDocumentContentResult = NonNullable<Awaited<ReturnType<typeof getDocumentContent>>>
export type GetDocumentPageResult = NonNullable<Awaited<ReturnType<typeof getDocumentPage>>>
export type GetDocumentThumbnailResult = NonNullable<Awaited<ReturnType<typeof getDocumentThumbnail>>>
export type ListFormsResult = NonNullable<Awaited<ReturnType<typeof listForms>>>
export type UploadFormResult = NonNullable<Awaited<ReturnType<typeof uploadForm>>>
export type GetFormResult = NonNullable<Awaited<ReturnType<typeof getForm>>>
export type DeleteFormResult = NonNullable<Awaited<ReturnType<typeof deleteForm>>>
export type UpdateFormSettingsResult = NonNullable<Awaited<ReturnType<typeof updateFormSettings>>>
export type AssignFormFieldResult = NonNullable<Awaited<ReturnType<typeof assignFormField>>>
export type SetFormPrintedTermsResult = NonNullable<Awaited<ReturnType<typeof setFormPrintedTerms>>>
export type SetFormEnabledResult = NonNullable<Awaited<ReturnType<typeof setFormEnabled>>>
export type GetFormPageResult = NonNullable<Awaited<ReturnType<typeof getFormPage>>>
export type GetFormThumbnailResult = NonNullable<Awaited<ReturnType<typeof getFormThumbnail>>>
export type CreateFormPreviewResult = NonNullable<Awaited<ReturnType<typeof createFormPreview>>>
export type GetFormPreviewContentResult = NonNullable<Awaited<ReturnType<typeof getFormPreviewContent>>>
export type GetFormPreviewPageResult = NonNullable<Awaited<ReturnType<typeof getFormPreviewPage>>>
export type GetOfficeFormAnswersResult = NonNullable<Awaited<ReturnType<typeof getOfficeFormAnswers>>>
export type UpdateOfficeFormAnswersResult = NonNullable<Awaited<ReturnType<typeof updateOfficeFormAnswers>>>
export type GetHomeResult = NonNullable<Awaited<ReturnType<typeof getHome>>>
export type ListMlsConnectionsResult = NonNullable<Awaited<ReturnType<typeof listMlsConnections>>>
export type CreateMlsConnectionResult = NonNullable<Awaited<ReturnType<typeof createMlsConnection>>>
export type GetMlsConnectionResult = NonNullable<Awaited<ReturnType<typeof getMlsConnection>>>
export type UpdateMlsConnectionResult = NonNullable<Awaited<ReturnType<typeof updateMlsConnection>>>
export type DeleteMlsConnectionResult = NonNullable<Awaited<ReturnType<typeof deleteMlsConnection>>>
export type RunMlsConnectionTestResult = NonNullable<Awaited<ReturnType<typeof runMlsConnectionTest>>>
export type LinkUnlinkedMlsMembersResult = NonNullable<Awaited<ReturnType<typeof linkUnlinkedMlsMembers>>>
export type ListMlsMembersResult = NonNullable<Awaited<ReturnType<typeof listMlsMembers>>>
export type UpdateMlsMemberResult = NonNullable<Awaited<ReturnType<typeof updateMlsMember>>>
export type ListDocumentRulesResult = NonNullable<Awaited<ReturnType<typeof listDocumentRules>>>
export type ReplaceDocumentRulesResult = NonNullable<Awaited<ReturnType<typeof replaceDocumentRules>>>
export type LookupListingResult = NonNullable<Awaited<ReturnType<typeof lookupListing>>>
export type GetListingResult = NonNullable<Awaited<ReturnType<typeof getListing>>>
export type GetListingPhotoResult = NonNullable<Awaited<ReturnType<typeof getListingPhoto>>>
export type GetListingDocumentContentResult = NonNullable<Awaited<ReturnType<typeof getListingDocumentContent>>>
export type GetListingDocumentPageResult = NonNullable<Awaited<ReturnType<typeof getListingDocumentPage>>>
export type GetUnsubscribePageResult = NonNullable<Awaited<ReturnType<typeof getUnsubscribePage>>>
export type UpdateEmailSubscriptionResult = NonNullable<Awaited<ReturnType<typeof updateEmailSubscription>>>
export type ReceiveSmsReplyResult = NonNullable<Awaited<ReturnType<typeof receiveSmsReply>>>
export type ListClientMessagesResult = NonNullable<Awaited<ReturnType<typeof listClientMessages>>>
export type SendClientMessageResult = NonNullable<Awaited<ReturnType<typeof sendClientMessage>>>
export type PreviewClientMessageResult = NonNullable<Awaited<ReturnType<typeof previewClientMessage>>>
export type CancelClientMessageResult = NonNullable<Awaited<ReturnType<typeof cancelClientMessage>>>
export type RetryClientMessageResult = NonNullable<Awaited<ReturnType<typeof retryClientMessage>>>
export type GetChannelAvailabilityResult = NonNullable<Awaited<ReturnType<typeof getChannelAvailability>>>
export type GetOwnReviewLinkResult = NonNullable<Awaited<ReturnType<typeof getOwnReviewLink>>>
export type GetShowingLogResult = NonNullable<Awaited<ReturnType<typeof getShowingLog>>>
export type CreateLoggedShowingResult = NonNullable<Awaited<ReturnType<typeof createLoggedShowing>>>
export type UpdateLoggedShowingResult = NonNullable<Awaited<ReturnType<typeof updateLoggedShowing>>>
export type DeleteLoggedShowingResult = NonNullable<Awaited<ReturnType<typeof deleteLoggedShowing>>>
export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>
export type GetUnreadNotificationCountResult = NonNullable<Awaited<ReturnType<typeof getUnreadNotificationCount>>>
export type MarkNotificationReadResult = NonNullable<Awaited<ReturnType<typeof markNotificationRead>>>
export type MarkAllNotificationsReadResult = NonNullable<Awaited<ReturnType<typeof markAllNotificationsRead>>>
export type GetNotificationSettingsResult = NonNullable<Awaited<ReturnType<typeof getNotificationSettings>>>
export type UpdateNotificationSettingsResult = NonNullable<Awaited<ReturnType<typeof updateNotificationSettings>>>
export type CreateOfferResult = NonNullable<Awaited<ReturnType<typeof createOffer>>>
export type ListOffersResult = NonNullable<Awaited<ReturnType<typeof listOffers>>>
export type ListOfferBuyerSuggestionsResult = NonNullable<Awaited<ReturnType<typeof listOfferBuyerSuggestions>>>
export type GetOfferDraftResult = NonNullable<Awaited<ReturnType<typeof getOfferDraft>>>
export type SaveOfferDraftResult = NonNullable<Awaited<ReturnType<typeof saveOfferDraft>>>
export type CheckOfferMlsResult = NonNullable<Awaited<ReturnType<typeof checkOfferMls>>>
export type PrefillOfferBuyersResult = NonNullable<Awaited<ReturnType<typeof prefillOfferBuyers>>>
export type GenerateOfferResult = NonNullable<Awaited<ReturnType<typeof generateOffer>>>
export type AddOfferDocumentResult = NonNullable<Awaited<ReturnType<typeof addOfferDocument>>>
export type UpdateOfferDocumentResult = NonNullable<Awaited<ReturnType<typeof updateOfferDocument>>>
export type UploadOfferDocumentFileResult = NonNullable<Awaited<ReturnType<typeof uploadOfferDocumentFile>>>
export type GetOfferDocumentContentResult = NonNullable<Awaited<ReturnType<typeof getOfferDocumentContent>>>
export type GetOfferDocumentPageResult = NonNullable<Awaited<ReturnType<typeof getOfferDocumentPage>>>
export type CountOffersResult = NonNullable<Awaited<ReturnType<typeof countOffers>>>
export type GetOfferResult = NonNullable<Awaited<ReturnType<typeof getOffer>>>
export type DeleteOfferResult = NonNullable<Awaited<ReturnType<typeof deleteOffer>>>
export type RecordOfferCounterResult = NonNullable<Awaited<ReturnType<typeof recordOfferCounter>>>
export type EndOfferResult = NonNullable<Awaited<ReturnType<typeof endOffer>>>
export type GetOfferVersionResult = NonNullable<Awaited<ReturnType<typeof getOfferVersion>>>
export type GetOfferVersionContentResult = NonNullable<Awaited<ReturnType<typeof getOfferVersionContent>>>
export type GetOfferVersionPageResult = NonNullable<Awaited<ReturnType<typeof getOfferVersionPage>>>
export type AttachOfferVersionResult = NonNullable<Awaited<ReturnType<typeof attachOfferVersion>>>
export type EmailOfferVersionResult = NonNullable<Awaited<ReturnType<typeof emailOfferVersion>>>
export type MarkOfferVersionSentResult = NonNullable<Awaited<ReturnType<typeof markOfferVersionSent>>>
export type UploadOfferCounterFileResult = NonNullable<Awaited<ReturnType<typeof uploadOfferCounterFile>>>
export type UploadOfferExecutedCopyResult = NonNullable<Awaited<ReturnType<typeof uploadOfferExecutedCopy>>>
export type PreviewOfferAcceptanceResult = NonNullable<Awaited<ReturnType<typeof previewOfferAcceptance>>>
export type AcceptOfferVersionResult = NonNullable<Awaited<ReturnType<typeof acceptOfferVersion>>>
export type DownloadOfferPacketResult = NonNullable<Awaited<ReturnType<typeof downloadOfferPacket>>>
export type GetOfferDefaultsResult = NonNullable<Awaited<ReturnType<typeof getOfferDefaults>>>
export type SaveOfferDefaultsResult = NonNullable<Awaited<ReturnType<typeof saveOfferDefaults>>>
export type GetPurchaseAgreementResult = NonNullable<Awaited<ReturnType<typeof getPurchaseAgreement>>>
export type GetPurchaseAgreementContentResult = NonNullable<Awaited<ReturnType<typeof getPurchaseAgreementContent>>>
export type GetPurchaseAgreementPageResult = NonNullable<Awaited<ReturnType<typeof getPurchaseAgreementPage>>>
export type ApprovePurchaseAgreementResult = NonNullable<Awaited<ReturnType<typeof approvePurchaseAgreement>>>
export type RevokePurchaseAgreementApprovalResult = NonNullable<Awaited<ReturnType<typeof revokePurchaseAgreementApproval>>>
export type ListResourcesResult = NonNullable<Awaited<ReturnType<typeof listResources>>>
export type CreateResourceResult = NonNullable<Awaited<ReturnType<typeof createResource>>>
export type ReorderResourcesResult = NonNullable<Awaited<ReturnType<typeof reorderResources>>>
export type UpdateResourceResult = NonNullable<Awaited<ReturnType<typeof updateResource>>>
export type DeleteResourceResult = NonNullable<Awaited<ReturnType<typeof deleteResource>>>
export type ListRosterMembersResult = NonNullable<Awaited<ReturnType<typeof listRosterMembers>>>
export type SearchRosterMembersResult = NonNullable<Awaited<ReturnType<typeof searchRosterMembers>>>
export type GetRosterSummaryResult = NonNullable<Awaited<ReturnType<typeof getRosterSummary>>>
export type GetRosterProfileResult = NonNullable<Awaited<ReturnType<typeof getRosterProfile>>>
export type ReferClientResult = NonNullable<Awaited<ReturnType<typeof referClient>>>
export type ListReferralsResult = NonNullable<Awaited<ReturnType<typeof listReferrals>>>
export type GetShowingOverviewResult = NonNullable<Awaited<ReturnType<typeof getShowingOverview>>>
export type ListShowingHistoryResult = NonNullable<Awaited<ReturnType<typeof listShowingHistory>>>
export type SetShowingPauseResult = NonNullable<Awaited<ReturnType<typeof setShowingPause>>>
export type GetShowingFeesResult = NonNullable<Awaited<ReturnType<typeof getShowingFees>>>
export type ExportShowingFeesResult = NonNullable<Awaited<ReturnType<typeof exportShowingFees>>>
export type CreateShowingResult = NonNullable<Awaited<ReturnType<typeof createShowing>>>
export type GetShowingResult = NonNullable<Awaited<ReturnType<typeof getShowing>>>
export type AcceptShowingResult = NonNullable<Awaited<ReturnType<typeof acceptShowing>>>
export type DeclineShowingResult = NonNullable<Awaited<ReturnType<typeof declineShowing>>>
export type CancelShowingResult = NonNullable<Awaited<ReturnType<typeof cancelShowing>>>
export type CompleteShowingResult = NonNullable<Awaited<ReturnType<typeof completeShowing>>>
export type GetSigningPageResult = NonNullable<Awaited<ReturnType<typeof getSigningPage>>>
export type GetSigningPageImageResult = NonNullable<Awaited<ReturnType<typeof getSigningPageImage>>>
export type GetSigningContentResult = NonNullable<Awaited<ReturnType<typeof getSigningContent>>>
export type SignByLinkResult = NonNullable<Awaited<ReturnType<typeof signByLink>>>
export type DeclineByLinkResult = NonNullable<Awaited<ReturnType<typeof declineByLink>>>
export type GetSigningAssetResult = NonNullable<Awaited<ReturnType<typeof getSigningAsset>>>
export type GetSigningStateResult = NonNullable<Awaited<ReturnType<typeof getSigningState>>>
export type GetSignatureSubjectPageResult = NonNullable<Awaited<ReturnType<typeof getSignatureSubjectPage>>>
export type UploadSignedCopyResult = NonNullable<Awaited<ReturnType<typeof uploadSignedCopy>>>
export type ListTransactionSignatureRequestsResult = NonNullable<Awaited<ReturnType<typeof listTransactionSignatureRequests>>>
export type CreateSignatureRequestResult = NonNullable<Awaited<ReturnType<typeof createSignatureRequest>>>
export type GetSignatureRequestResult = NonNullable<Awaited<ReturnType<typeof getSignatureRequest>>>
export type VoidSignatureRequestResult = NonNullable<Awaited<ReturnType<typeof voidSignatureRequest>>>
export type GetSignatureRequestContentResult = NonNullable<Awaited<ReturnType<typeof getSignatureRequestContent>>>
export type GetSignatureRequestPageResult = NonNullable<Awaited<ReturnType<typeof getSignatureRequestPage>>>
export type SendSignerLinkResult = NonNullable<Awaited<ReturnType<typeof sendSignerLink>>>
export type SignInPersonResult = NonNullable<Awaited<ReturnType<typeof signInPerson>>>
export type DeclineInPersonResult = NonNullable<Awaited<ReturnType<typeof declineInPerson>>>
export type StartSsoSignInResult = NonNullable<Awaited<ReturnType<typeof startSsoSignIn>>>
export type ReceiveOauthCallbackResult = NonNullable<Awaited<ReturnType<typeof receiveOauthCallback>>>
export type ReceiveSamlCallbackResult = NonNullable<Awaited<ReturnType<typeof receiveSamlCallback>>>
export type GetSamlMetadataResult = NonNullable<Awaited<ReturnType<typeof getSamlMetadata>>>
export type CompleteSsoSignInResult = NonNullable<Awaited<ReturnType<typeof completeSsoSignIn>>>
export type GetSsoSettingsResult = NonNullable<Awaited<ReturnType<typeof getSsoSettings>>>
export type SaveSsoConnectionResult = NonNullable<Awaited<ReturnType<typeof saveSsoConnection>>>
export type RemoveSsoConnectionResult = NonNullable<Awaited<ReturnType<typeof removeSsoConnection>>>
export type StartSsoTestResult = NonNullable<Awaited<ReturnType<typeof startSsoTest>>>
export type SetSsoEnforcementResult = NonNullable<Awaited<ReturnType<typeof setSsoEnforcement>>>
export type ListTimeOfSaleItemsResult = NonNullable<Awaited<ReturnType<typeof listTimeOfSaleItems>>>
export type CreateTimeOfSaleItemResult = NonNullable<Awaited<ReturnType<typeof createTimeOfSaleItem>>>
export type UpdateTimeOfSaleItemResult = NonNullable<Awaited<ReturnType<typeof updateTimeOfSaleItem>>>
export type DeleteTimeOfSaleItemResult = NonNullable<Awaited<ReturnType<typeof deleteTimeOfSaleItem>>>
export type ListTimeOfSaleRulesResult = NonNullable<Awaited<ReturnType<typeof listTimeOfSaleRules>>>
export type CreateTimeOfSaleRuleResult = NonNullable<Awaited<ReturnType<typeof createTimeOfSaleRule>>>
export type UpdateTimeOfSaleRuleResult = NonNullable<Awaited<ReturnType<typeof updateTimeOfSaleRule>>>
export type DeleteTimeOfSaleRuleResult = NonNullable<Awaited<ReturnType<typeof deleteTimeOfSaleRule>>>
export type ListTransactionActivitiesResult = NonNullable<Awaited<ReturnType<typeof listTransactionActivities>>>
export type ListPartiesResult = NonNullable<Awaited<ReturnType<typeof listParties>>>
export type CreatePartyResult = NonNullable<Awaited<ReturnType<typeof createParty>>>
export type UpdatePartyResult = NonNullable<Awaited<ReturnType<typeof updateParty>>>
export type DeletePartyResult = NonNullable<Awaited<ReturnType<typeof deleteParty>>>
export type ListEarlierContactsResult = NonNullable<Awaited<ReturnType<typeof listEarlierContacts>>>
export type ListUtilitiesResult = NonNullable<Awaited<ReturnType<typeof listUtilities>>>
export type CreateUtilityResult = NonNullable<Awaited<ReturnType<typeof createUtility>>>
export type UpdateUtilityResult = NonNullable<Awaited<ReturnType<typeof updateUtility>>>
export type DeleteUtilityResult = NonNullable<Awaited<ReturnType<typeof deleteUtility>>>
export type ListOfficesResult = NonNullable<Awaited<ReturnType<typeof listOffices>>>
export type ListVendorsResult = NonNullable<Awaited<ReturnType<typeof listVendors>>>
export type CreateVendorResult = NonNullable<Awaited<ReturnType<typeof createVendor>>>
export type ListVendorCategoriesResult = NonNullable<Awaited<ReturnType<typeof listVendorCategories>>>
export type FindDuplicateVendorsResult = NonNullable<Awaited<ReturnType<typeof findDuplicateVendors>>>
export type GetVendorResult = NonNullable<Awaited<ReturnType<typeof getVendor>>>
export type UpdateVendorResult = NonNullable<Awaited<ReturnType<typeof updateVendor>>>
export type SetVendorVisibilityResult = NonNullable<Awaited<ReturnType<typeof setVendorVisibility>>>
export type ListVendorReviewsResult = NonNullable<Awaited<ReturnType<typeof listVendorReviews>>>
export type SaveVendorReviewResult = NonNullable<Awaited<ReturnType<typeof saveVendorReview>>>
export type DeleteVendorReviewResult = NonNullable<Awaited<ReturnType<typeof deleteVendorReview>>>
export type ListAddressSuggestionsResult = NonNullable<Awaited<ReturnType<typeof listAddressSuggestions>>>
export type ListArchivedTransactionsResult = NonNullable<Awaited<ReturnType<typeof listArchivedTransactions>>>
export type RestoreTransactionResult = NonNullable<Awaited<ReturnType<typeof restoreTransaction>>>
export type ExportTransactionResult = NonNullable<Awaited<ReturnType<typeof exportTransaction>>>
export type ListTransactionsResult = NonNullable<Awaited<ReturnType<typeof listTransactions>>>
export type CreateTransactionResult = NonNullable<Awaited<ReturnType<typeof createTransaction>>>
export type CountTransactionsResult = NonNullable<Awaited<ReturnType<typeof countTransactions>>>
export type GetTransactionResult = NonNullable<Awaited<ReturnType<typeof getTransaction>>>
export type UpdateTransactionResult = NonNullable<Awaited<ReturnType<typeof updateTransaction>>>
export type DeleteTransactionResult = NonNullable<Awaited<ReturnType<typeof deleteTransaction>>>
export type ChangeTransactionStatusResult = NonNullable<Awaited<ReturnType<typeof changeTransactionStatus>>>
export type MoveContractDatesResult = NonNullable<Awaited<ReturnType<typeof moveContractDates>>>
