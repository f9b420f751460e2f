/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
export type ErrorFields = {[key: string]: string};

export interface Error {
  code: string;
  message: string;
  fields?: ErrorFields;
}

export interface PaginationMetadata {
  /** Total number of items. */
  total?: number;
  /** Total number of pages. */
  total_pages?: number;
  /** First available page number. */
  first_page?: number;
  /** Last available page number. */
  last_page?: number;
  /** Current page number. */
  page?: number;
  /** Previous page number. */
  previous_page?: number;
  /** Next page number. */
  next_page?: number;
}

export type SignedInDeviceDeviceName = string | null;

export type SignedInDeviceSignInMethod = typeof SignedInDeviceSignInMethod[keyof typeof SignedInDeviceSignInMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignedInDeviceSignInMethod = {
  password: 'password',
  passkey: 'passkey',
  sso: 'sso',
} as const;

export interface SignedInDevice {
  id: string;
  deviceName: SignedInDeviceDeviceName;
  signInMethod: SignedInDeviceSignInMethod;
  signedInAt: string;
  lastActiveAt: string;
  isCurrent: boolean;
}

export type SignedInDevicePageNextCursor = string | null;

export interface SignedInDevicePage {
  items: SignedInDevice[];
  nextCursor: SignedInDevicePageNextCursor;
}

export interface SecurityFactors {
  hasAuthenticator: boolean;
  passkeyCount: number;
  recoveryCodeCount: number;
}

export interface RefreshInput {
  /**
   * @minLength 1
   * @maxLength 4096
   */
  refreshToken: string;
}

export interface PasswordChangeInput {
  /**
   * @minLength 1
   * @maxLength 4096
   */
  password: string;
}

export interface AuthenticatorSetup {
  secret: string;
  provisioningUri: string;
  qrCodeSvg: string;
}

export interface AuthenticatorCodeInput {
  /** @maxLength 500 */
  code: string;
}

export interface RecoveryCodeSet {
  codes: string[];
}

export type PasskeyLastUsedAt = string | null;

export interface Passkey {
  id: string;
  name: string;
  createdAt: string;
  lastUsedAt: PasskeyLastUsedAt;
}

export type PasskeyPageNextCursor = string | null;

export interface PasskeyPage {
  items: Passkey[];
  nextCursor: PasskeyPageNextCursor;
}

export interface PasskeyCreationOptions {
  challengeId: string;
  challenge: string;
  rpId: string;
  userHandle: string;
  userName: string;
  userDisplayName: string;
  algorithms: number[];
  excludedCredentialIds: string[];
}

export interface PasskeyAttestationInput {
  challengeId: string;
  /** @maxLength 200 */
  name: string;
  /**
   * @minLength 1
   * @maxLength 4096
   */
  credentialId: string;
  /**
   * @minLength 1
   * @maxLength 4096
   */
  clientDataJson: string;
  /**
   * @minLength 1
   * @maxLength 4096
   */
  attestationObject: string;
}

export interface PasskeyNameInput {
  /** @maxLength 200 */
  name: string;
}

/**
 * @maxLength 500
 */
export type ProfilePatchInputPhone = string | null;

/**
 * @maxLength 200
 */
export type ProfilePatchInputLicenseNumber = string | null;

/**
 * @maxLength 200
 */
export type ProfilePatchInputMlsMemberId = string | null;

/**
 * @maxLength 200
 */
export type ProfilePatchInputEmergencyContactName = string | null;

/**
 * @maxLength 500
 */
export type ProfilePatchInputEmergencyContactPhone = string | null;

export interface ProfilePatchInput {
  /** @maxLength 200 */
  name?: string;
  /** @maxLength 500 */
  phone?: ProfilePatchInputPhone;
  /** @maxItems 10 */
  specialties?: string[];
  /** @maxLength 200 */
  licenseNumber?: ProfilePatchInputLicenseNumber;
  /** @maxLength 200 */
  mlsMemberId?: ProfilePatchInputMlsMemberId;
  /** @maxLength 200 */
  emergencyContactName?: ProfilePatchInputEmergencyContactName;
  /** @maxLength 500 */
  emergencyContactPhone?: ProfilePatchInputEmergencyContactPhone;
}

export interface Features {
  commissions: boolean;
  vendors: boolean;
  emergencyContacts: boolean;
  resources: boolean;
}

export interface Brokerage {
  id: string;
  name: string;
  ssoEnforced: boolean;
  features: Features;
}

export type OfficePostalAddress = string | null;

export type OfficePhone = string | null;

export interface Office {
  id: string;
  name: string;
  timezone: string;
  stateCode: string;
  postalAddress: OfficePostalAddress;
  phone: OfficePhone;
  showingFeeCents: number;
}

export type CurrentUserRole = typeof CurrentUserRole[keyof typeof CurrentUserRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CurrentUserRole = {
  agent: 'agent',
  staff: 'staff',
  admin: 'admin',
} as const;

export type CurrentUserPhone = string | null;

export type CurrentUserLicenseNumber = string | null;

export type CurrentUserEmergencyContactName = string | null;

export type CurrentUserEmergencyContactPhone = string | null;

export type CurrentUserMlsMemberId = string | null;

export type CurrentUserPhotoFileId = string | null;

export interface CurrentUser {
  id: string;
  name: string;
  email: string;
  role: CurrentUserRole;
  phone: CurrentUserPhone;
  specialties: string[];
  licenseNumber: CurrentUserLicenseNumber;
  emergencyContactName: CurrentUserEmergencyContactName;
  emergencyContactPhone: CurrentUserEmergencyContactPhone;
  mlsMemberId: CurrentUserMlsMemberId;
  photoFileId: CurrentUserPhotoFileId;
  brokerage: Brokerage;
  office: Office;
}

export interface FileUpload {
  file: Blob[];
}

export interface LookupInput {
  /** @maxLength 254 */
  email: string;
}

export interface AccountLinkInput {
  /** @maxLength 500 */
  token: string;
}

export type AccountLinkDetailsPurpose = typeof AccountLinkDetailsPurpose[keyof typeof AccountLinkDetailsPurpose];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AccountLinkDetailsPurpose = {
  invitation: 'invitation',
  password_reset: 'password_reset',
} as const;

export interface AccountLinkDetails {
  purpose: AccountLinkDetailsPurpose;
  name: string;
  email: string;
  brokerageName: string;
  factors: SecurityFactors;
}

export interface PasskeyAssertionInput {
  challengeId: string;
  /**
   * @minLength 1
   * @maxLength 4096
   */
  credentialId: string;
  /**
   * @minLength 1
   * @maxLength 4096
   */
  clientDataJson: string;
  /**
   * @minLength 1
   * @maxLength 4096
   */
  authenticatorData: string;
  /**
   * @minLength 1
   * @maxLength 4096
   */
  signature: string;
}

/**
 * @maxLength 500
 */
export type LinkPasswordInputCode = string | null;

export type LinkPasswordInputAssertion = PasskeyAssertionInput | null;

/**
 * @maxLength 500
 */
export type LinkPasswordInputDeviceName = string | null;

export interface LinkPasswordInput {
  /** @maxLength 500 */
  token: string;
  /**
   * @minLength 1
   * @maxLength 4096
   */
  password: string;
  /** @maxLength 500 */
  code?: LinkPasswordInputCode;
  assertion?: LinkPasswordInputAssertion;
  /** @maxLength 500 */
  deviceName?: LinkPasswordInputDeviceName;
}

export interface TokenPair {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export type LocalityCounty = string | null;

export type LocalityTimezone = string | null;

export interface Locality {
  postalCode: string;
  city: string;
  stateCode: string;
  county: LocalityCounty;
  timezone: LocalityTimezone;
}

export interface EmergencyContact {
  name: string;
  phone: string;
}

export type ManagedMemberPhone = string | null;

export type ManagedMemberLicenseNumber = string | null;

export type ManagedMemberRole = typeof ManagedMemberRole[keyof typeof ManagedMemberRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ManagedMemberRole = {
  agent: 'agent',
  staff: 'staff',
  admin: 'admin',
} as const;

export type ManagedMemberStatus = typeof ManagedMemberStatus[keyof typeof ManagedMemberStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ManagedMemberStatus = {
  invited: 'invited',
  active: 'active',
  deactivated: 'deactivated',
} as const;

export type ManagedMemberPhotoFileId = string | null;

export type ManagedMemberEmergencyContact = EmergencyContact | null;

export type ManagedMemberLastSignedInAt = string | null;

export interface ManagedMember {
  id: string;
  name: string;
  email: string;
  phone: ManagedMemberPhone;
  licenseNumber: ManagedMemberLicenseNumber;
  role: ManagedMemberRole;
  status: ManagedMemberStatus;
  officeId: string;
  officeName: string;
  photoFileId: ManagedMemberPhotoFileId;
  emergencyContact: ManagedMemberEmergencyContact;
  lastSignedInAt: ManagedMemberLastSignedInAt;
}

export type ManagedMemberPageNextCursor = string | null;

export interface ManagedMemberPage {
  items: ManagedMember[];
  nextCursor: ManagedMemberPageNextCursor;
}

export type InvitationInputRole = typeof InvitationInputRole[keyof typeof InvitationInputRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const InvitationInputRole = {
  agent: 'agent',
  staff: 'staff',
  admin: 'admin',
} as const;

/**
 * @maxLength 500
 */
export type InvitationInputPhone = string | null;

/**
 * @maxLength 200
 */
export type InvitationInputLicenseNumber = string | null;

export interface InvitationInput {
  /** @maxLength 200 */
  name: string;
  /** @maxLength 254 */
  email: string;
  officeId: string;
  role?: InvitationInputRole;
  /** @maxLength 500 */
  phone?: InvitationInputPhone;
  /** @maxLength 200 */
  licenseNumber?: InvitationInputLicenseNumber;
}

export type InvitationRole = typeof InvitationRole[keyof typeof InvitationRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const InvitationRole = {
  agent: 'agent',
  staff: 'staff',
  admin: 'admin',
} as const;

/**
 * @maxLength 500
 */
export type InvitationPhone = string | null;

/**
 * @maxLength 200
 */
export type InvitationLicenseNumber = string | null;

export interface Invitation {
  /** @maxLength 200 */
  name: string;
  /** @maxLength 254 */
  email: string;
  officeId: string;
  role: InvitationRole;
  /** @maxLength 500 */
  phone: InvitationPhone;
  /** @maxLength 200 */
  licenseNumber: InvitationLicenseNumber;
}

export type MemberImportRowOutcome = typeof MemberImportRowOutcome[keyof typeof MemberImportRowOutcome];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MemberImportRowOutcome = {
  ready: 'ready',
  already_member: 'already_member',
  invalid: 'invalid',
} as const;

export type MemberImportRowInvitation = Invitation | null;

export interface MemberImportRow {
  rowNumber: number;
  name: string;
  email: string;
  outcome: MemberImportRowOutcome;
  problems: string[];
  invitation: MemberImportRowInvitation;
}

export interface MemberImportPreview {
  rows: MemberImportRow[];
  ignoredColumns: string[];
}

export interface InvitationBatchInput {
  /**
   * @minItems 1
   * @maxItems 2000
   */
  invitations: InvitationInput[];
}

export interface InvitationBatchResult {
  invitedCount: number;
}

export interface OpenWorkCounts {
  transactionCount: number;
  offerCount: number;
  buyerAgreementCount: number;
}

export interface MemberAccountSummary {
  factors: SecurityFactors;
  openWork: OpenWorkCounts;
}

export type MemberPatchInputRole = typeof MemberPatchInputRole[keyof typeof MemberPatchInputRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MemberPatchInputRole = {
  agent: 'agent',
  staff: 'staff',
  admin: 'admin',
} as const;

export interface MemberPatchInput {
  /** @maxLength 200 */
  name?: string;
  /** @maxLength 254 */
  email?: string;
  role?: MemberPatchInputRole;
  officeId?: string;
}

export type DeactivationInputSuccessorId = string | null;

export interface DeactivationInput {
  successorId?: DeactivationInputSuccessorId;
}

export interface ReassignmentInput {
  successorId: string;
}

/**
 * @maxLength 200
 */
export type OfficeInputPostalAddress = string | null;

/**
 * @maxLength 500
 */
export type OfficeInputPhone = string | null;

export interface OfficeInput {
  /** @maxLength 200 */
  name: string;
  /** @maxLength 500 */
  timezone: string;
  /** @maxLength 500 */
  stateCode: string;
  /** @maxLength 200 */
  postalAddress?: OfficeInputPostalAddress;
  /** @maxLength 500 */
  phone?: OfficeInputPhone;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  showingFeeCents?: number;
}

export type FeatureTogglesInputCommissions = boolean | null;

export type FeatureTogglesInputVendors = boolean | null;

export type FeatureTogglesInputEmergencyContacts = boolean | null;

export type FeatureTogglesInputResources = boolean | null;

export interface FeatureTogglesInput {
  commissions?: FeatureTogglesInputCommissions;
  vendors?: FeatureTogglesInputVendors;
  emergencyContacts?: FeatureTogglesInputEmergencyContacts;
  resources?: FeatureTogglesInputResources;
}

export type BrokerageDetailsLicenseNumber = string | null;

export type BrokerageDetailsSupervisingBrokerName = string | null;

export type BrokerageDetailsSupervisingBrokerLicenseNumber = string | null;

export interface BrokerageDetails {
  name: string;
  licenseNumber: BrokerageDetailsLicenseNumber;
  supervisingBrokerName: BrokerageDetailsSupervisingBrokerName;
  supervisingBrokerLicenseNumber: BrokerageDetailsSupervisingBrokerLicenseNumber;
  emailDomains: string[];
}

export interface BrokerageDetailsInput {
  /** @maxLength 200 */
  name: string;
  /** @maxLength 200 */
  licenseNumber: string;
  /** @maxLength 200 */
  supervisingBrokerName: string;
  /** @maxLength 200 */
  supervisingBrokerLicenseNumber: string;
}

export interface SetupProgress {
  hasOfficeAddresses: boolean;
  hasLicenses: boolean;
  hasMlsConnection: boolean;
  hasOfferForm: boolean;
  hasMembers: boolean;
}

export type IntegrationReportKind = typeof IntegrationReportKind[keyof typeof IntegrationReportKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const IntegrationReportKind = {
  mls: 'mls',
  accounting: 'accounting',
  sso: 'sso',
  email: 'email',
  sms: 'sms',
} as const;

export type IntegrationReportLastSuccessAt = string | null;

export type IntegrationReportLastErrorAt = string | null;

export type IntegrationReportLastError = string | null;

export type IntegrationReportMlsFailure = 'forbidden_address' | 'unreachable' | 'timeout' | 'credentials_rejected' | 'token_endpoint_invalid' | 'access_denied' | 'resource_not_found' | 'query_rejected' | 'rate_limited' | 'server_error' | 'invalid_response' | 'response_too_large' | 'empty_feed' | 'ambiguous_listing' | null;

export interface IntegrationReport {
  kind: IntegrationReportKind;
  name: string;
  isConfigured: boolean;
  lastSuccessAt: IntegrationReportLastSuccessAt;
  lastErrorAt: IntegrationReportLastErrorAt;
  lastError: IntegrationReportLastError;
  mlsFailure: IntegrationReportMlsFailure;
}

export interface IntegrationReportList {
  items: IntegrationReport[];
}

export type AuditEntryActorName = string | null;

export type AuditEntryCategory = typeof AuditEntryCategory[keyof typeof AuditEntryCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AuditEntryCategory = {
  sign_ins: 'sign_ins',
  failures: 'failures',
  changes: 'changes',
} as const;

export type AuditEntryIpAddress = string | null;

export interface AuditEntry {
  id: string;
  createdAt: string;
  actorName: AuditEntryActorName;
  category: AuditEntryCategory;
  summary: string;
  ipAddress: AuditEntryIpAddress;
}

export type AuditEntryPageNextCursor = string | null;

export interface AuditEntryPage {
  items: AuditEntry[];
  nextCursor: AuditEntryPageNextCursor;
}

export type LookupMode = typeof LookupMode[keyof typeof LookupMode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LookupMode = {
  password: 'password',
  sso: 'sso',
} as const;

export interface Lookup {
  mode: LookupMode;
  brokerageName: string;
}

export interface LoginInput {
  /** @maxLength 254 */
  email: string;
  /**
   * @minLength 1
   * @maxLength 4096
   */
  password: string;
}

export type MfaChallengeMethod = typeof MfaChallengeMethod[keyof typeof MfaChallengeMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MfaChallengeMethod = {
  email: 'email',
  authenticator: 'authenticator',
} as const;

export interface MfaChallenge {
  challengeId: string;
  method: MfaChallengeMethod;
  hasRecoveryCodes: boolean;
}

/**
 * @maxLength 500
 */
export type MfaInputDeviceName = string | null;

export interface MfaInput {
  challengeId: string;
  /** @maxLength 500 */
  code: string;
  /** @maxLength 500 */
  deviceName?: MfaInputDeviceName;
}

export interface PasskeyRequestOptions {
  challengeId: string;
  challenge: string;
  rpId: string;
}

/**
 * @maxLength 500
 */
export type PasskeySignInInputDeviceName = string | null;

export interface PasskeySignInInput {
  assertion: PasskeyAssertionInput;
  /** @maxLength 500 */
  deviceName?: PasskeySignInInputDeviceName;
}

export type AgreementQuestionsInputFormAnswers = {[key: string]: string};

export interface AgreementQuestionsInput {
  /** @maxLength 500 */
  stateCode: string;
  buyerNames?: string[];
  formAnswers?: AgreementQuestionsInputFormAnswers;
}

export interface FormOption {
  value: string;
  label: string;
}

export type FormQuestionSection = string | null;

export type FormQuestionHint = string | null;

export type FormQuestionAnswerType = typeof FormQuestionAnswerType[keyof typeof FormQuestionAnswerType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FormQuestionAnswerType = {
  text: 'text',
  amount: 'amount',
  percent: 'percent',
  days: 'days',
  years: 'years',
  date: 'date',
  yes_no: 'yes_no',
  choice: 'choice',
  multiple_choice: 'multiple_choice',
} as const;

export type FormQuestionError = string | null;

export interface FormQuestion {
  key: string;
  formTitle: string;
  label: string;
  section: FormQuestionSection;
  hint: FormQuestionHint;
  answerType: FormQuestionAnswerType;
  options: FormOption[];
  isRequired: boolean;
  defaultAnswer: string;
  answer: string;
  error: FormQuestionError;
}

export interface FormQuestionnaire {
  formTitles: string[];
  questions: FormQuestion[];
}

export interface UserSummary {
  id: string;
  name: string;
}

/**
 * @maxLength 254
 */
export type AgreementBuyerEmail = string | null;

/**
 * @maxLength 500
 */
export type AgreementBuyerPhone = string | null;

export interface AgreementBuyer {
  /** @maxLength 200 */
  name: string;
  /** @maxLength 254 */
  email: AgreementBuyerEmail;
  /** @maxLength 500 */
  phone: AgreementBuyerPhone;
}

export interface StoredFile {
  id: string;
  mimeType: string;
  sizeBytes: number;
  pageCount: number;
}

export type BuyerAgreementStatus = typeof BuyerAgreementStatus[keyof typeof BuyerAgreementStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const BuyerAgreementStatus = {
  unsigned: 'unsigned',
  signed: 'signed',
  expired: 'expired',
  cancelled: 'cancelled',
} as const;

export type BuyerAgreementCompensationBasisPoints = number | null;

export type BuyerAgreementCompensationCents = number | null;

export type BuyerAgreementSearchArea = string | null;

export type BuyerAgreementAdditionalTerms = string | null;

export type BuyerAgreementFormAnswers = {[key: string]: string};

export type BuyerAgreementFile = StoredFile | null;

export type BuyerAgreementSignedAt = string | null;

export type BuyerAgreementCancelledAt = string | null;

export interface BuyerAgreement {
  id: string;
  owner: UserSummary;
  status: BuyerAgreementStatus;
  title: string;
  buyers: AgreementBuyer[];
  buyerNames: string;
  stateCode: string;
  compensationBasisPoints: BuyerAgreementCompensationBasisPoints;
  compensationCents: BuyerAgreementCompensationCents;
  startsOn: string;
  expiresOn: string;
  isExclusive: boolean;
  searchArea: BuyerAgreementSearchArea;
  protectionDayCount: number;
  additionalTerms: BuyerAgreementAdditionalTerms;
  formAnswers: BuyerAgreementFormAnswers;
  file: BuyerAgreementFile;
  isSummary: boolean;
  signedAt: BuyerAgreementSignedAt;
  cancelledAt: BuyerAgreementCancelledAt;
}

export type BuyerAgreementPageNextCursor = string | null;

export interface BuyerAgreementPage {
  items: BuyerAgreement[];
  nextCursor: BuyerAgreementPageNextCursor;
}

/**
 * @maxLength 254
 */
export type AgreementBuyerInputEmail = string | null;

/**
 * @maxLength 500
 */
export type AgreementBuyerInputPhone = string | null;

export interface AgreementBuyerInput {
  /** @maxLength 200 */
  name: string;
  /** @maxLength 254 */
  email?: AgreementBuyerInputEmail;
  /** @maxLength 500 */
  phone?: AgreementBuyerInputPhone;
}

export type BuyerAgreementInputId = string | null;

/**
 * @minimum 0
 * @maximum 1000
 */
export type BuyerAgreementInputCompensationBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type BuyerAgreementInputCompensationCents = number | null;

/**
 * @maxLength 500
 */
export type BuyerAgreementInputSearchArea = string | null;

/**
 * @maxLength 10000
 */
export type BuyerAgreementInputAdditionalTerms = string | null;

export type BuyerAgreementInputFormAnswers = {[key: string]: string};

export interface BuyerAgreementInput {
  id?: BuyerAgreementInputId;
  /**
   * @minItems 1
   * @maxItems 6
   */
  buyers: AgreementBuyerInput[];
  /** @maxLength 500 */
  stateCode: string;
  /**
   * @minimum 0
   * @maximum 1000
   */
  compensationBasisPoints?: BuyerAgreementInputCompensationBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  compensationCents?: BuyerAgreementInputCompensationCents;
  startsOn: string;
  expiresOn: string;
  isExclusive?: boolean;
  /** @maxLength 500 */
  searchArea?: BuyerAgreementInputSearchArea;
  /**
   * @minimum 0
   * @maximum 180
   */
  protectionDayCount?: number;
  /** @maxLength 10000 */
  additionalTerms?: BuyerAgreementInputAdditionalTerms;
  formAnswers?: BuyerAgreementInputFormAnswers;
}

export type RejectedRowExternalId = string | null;

export interface RejectedRow {
  rowNumber: number;
  externalId: RejectedRowExternalId;
  reason: string;
}

export type AccountingConnectionFeedUrl = string | null;

export type AccountingConnectionSyncedAt = string | null;

export type AccountingConnectionFailedAt = string | null;

export type AccountingConnectionFailureExplanation = string | null;

export interface AccountingConnection {
  feedUrl: AccountingConnectionFeedUrl;
  isSyncing: boolean;
  syncedAt: AccountingConnectionSyncedAt;
  failedAt: AccountingConnectionFailedAt;
  failureExplanation: AccountingConnectionFailureExplanation;
  syncedRowCount: number;
  rejectedRowCount: number;
  rejectedRows: RejectedRow[];
}

export interface AccountingConnectionInput {
  /** @maxLength 500 */
  feedUrl: string;
  /** @maxLength 4096 */
  token: string;
}

export type CommissionEntryTransactionId = string | null;

export type CommissionEntryAddress = string | null;

export type CommissionEntryStatus = typeof CommissionEntryStatus[keyof typeof CommissionEntryStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CommissionEntryStatus = {
  pending: 'pending',
  closed: 'closed',
} as const;

export type CommissionEntryExpectedOn = string | null;

export type CommissionEntryClosedOn = string | null;

export type CommissionEntryEffectiveOn = string | null;

export interface CommissionEntry {
  id: string;
  externalId: string;
  agentId: string;
  agentName: string;
  transactionId: CommissionEntryTransactionId;
  address: CommissionEntryAddress;
  status: CommissionEntryStatus;
  grossCents: number;
  agentNetCents: number;
  expectedOn: CommissionEntryExpectedOn;
  closedOn: CommissionEntryClosedOn;
  effectiveOn: CommissionEntryEffectiveOn;
}

export type CommissionPageNextCursor = string | null;

export type CommissionPageSyncedAt = string | null;

export interface CommissionPage {
  items: CommissionEntry[];
  nextCursor: CommissionPageNextCursor;
  syncedAt: CommissionPageSyncedAt;
}

export interface CommissionTotals {
  pendingCents: number;
  pendingCount: number;
  closedCents: number;
  closedCount: number;
}

export interface CommissionMonth {
  startsOn: string;
  totals: CommissionTotals;
}

export type CommissionSummarySyncedAt = string | null;

export interface CommissionSummary {
  totals: CommissionTotals;
  yearToDateCents: number;
  months: CommissionMonth[];
  syncedAt: CommissionSummarySyncedAt;
  isSyncing: boolean;
  hasSyncFailed: boolean;
}

export type CommissionLinkInputTransactionId = string | null;

export interface CommissionLinkInput {
  transactionId?: CommissionLinkInputTransactionId;
}

export type FolderParentId = string | null;

export type FolderAllowedRoles = string[] | null;

export interface Folder {
  id: string;
  parentId: FolderParentId;
  name: string;
  allowedRoles: FolderAllowedRoles;
  effectiveRoles: string[];
}

export type FolderPageNextCursor = string | null;

export interface FolderPage {
  items: Folder[];
  nextCursor: FolderPageNextCursor;
}

export type FolderInputParentId = string | null;

export type FolderInputAllowedRolesAnyOfItem = typeof FolderInputAllowedRolesAnyOfItem[keyof typeof FolderInputAllowedRolesAnyOfItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FolderInputAllowedRolesAnyOfItem = {
  agent: 'agent',
  staff: 'staff',
  admin: 'admin',
} as const;

export type FolderInputAllowedRoles = FolderInputAllowedRolesAnyOfItem[] | null;

export interface FolderInput {
  /** @maxLength 200 */
  name: string;
  parentId?: FolderInputParentId;
  allowedRoles?: FolderInputAllowedRoles;
}

export interface CompanyDocument {
  id: string;
  folderId: string;
  name: string;
  file: StoredFile;
  createdAt: string;
}

export type CompanyDocumentPageNextCursor = string | null;

export interface CompanyDocumentPage {
  items: CompanyDocument[];
  nextCursor: CompanyDocumentPageNextCursor;
}

export interface CompanyDocumentInput {
  /** @maxLength 200 */
  name: string;
  folderId: string;
}

export type TransactionContextSide = typeof TransactionContextSide[keyof typeof TransactionContextSide];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionContextSide = {
  buyer: 'buyer',
  seller: 'seller',
} as const;

export type TransactionContextStatus = typeof TransactionContextStatus[keyof typeof TransactionContextStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionContextStatus = {
  listing: 'listing',
  under_contract: 'under_contract',
  closed: 'closed',
  cancelled: 'cancelled',
} as const;

export interface TransactionContext {
  id: string;
  address: string;
  stateCode: string;
  timezone: string;
  side: TransactionContextSide;
  status: TransactionContextStatus;
  priceCents: number;
}

export type TermLineText = string | null;

export interface TermLine {
  field: string;
  label: string;
  text: TermLineText;
}

export type AmendableDeadlineDueOn = string | null;

export interface AmendableDeadline {
  id: string;
  title: string;
  dueOn: AmendableDeadlineDueOn;
}

export type CurrentContractSellerConcessionCents = number | null;

export type CurrentContractEarnestCents = number | null;

export type CurrentContractPossessionOn = string | null;

export type CurrentContractMandatoryFormStateName = string | null;

export interface CurrentContract {
  summary: string;
  priceCents: number;
  sellerConcessionCents: CurrentContractSellerConcessionCents;
  earnestCents: CurrentContractEarnestCents;
  acceptedOn: string;
  closeDate: string;
  possessionOn: CurrentContractPossessionOn;
  termLines: TermLine[];
  amendableDeadlines: AmendableDeadline[];
  mandatoryFormStateName: CurrentContractMandatoryFormStateName;
}

export type AmendedDeadlineDeadlineType = typeof AmendedDeadlineDeadlineType[keyof typeof AmendedDeadlineDeadlineType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AmendedDeadlineDeadlineType = {
  offer_expiry: 'offer_expiry',
  earnest_money: 'earnest_money',
  additional_earnest_money: 'additional_earnest_money',
  option_fee: 'option_fee',
  option: 'option',
  seller_disclosures: 'seller_disclosures',
  inspection: 'inspection',
  lead_paint: 'lead_paint',
  appraisal: 'appraisal',
  financing: 'financing',
  title: 'title',
  hoa_review: 'hoa_review',
  insurance: 'insurance',
  sale_of_home: 'sale_of_home',
  closing_disclosure: 'closing_disclosure',
  walkthrough: 'walkthrough',
  closing: 'closing',
  possession: 'possession',
  listing_task: 'listing_task',
  other_contingency: 'other_contingency',
  other: 'other',
} as const;

export interface AmendedDeadline {
  deadlineId: string;
  deadlineType: AmendedDeadlineDeadlineType;
  title: string;
  dueOn: string;
}

export interface TermChange {
  field: string;
  label: string;
  oldText: string;
  newText: string;
}

export type AmendedTermsPriceCents = number | null;

export type AmendedTermsSellerConcessionCents = number | null;

export type AmendedTermsCloseDate = string | null;

export type AmendedTermsPossessionOn = string | null;

export type AmendedTermsRepairs = string | null;

export type AmendedTermsOtherTerms = string | null;

export interface AmendedTerms {
  priceCents: AmendedTermsPriceCents;
  sellerConcessionCents: AmendedTermsSellerConcessionCents;
  closeDate: AmendedTermsCloseDate;
  possessionOn: AmendedTermsPossessionOn;
  deadlines: AmendedDeadline[];
  repairs: AmendedTermsRepairs;
  otherTerms: AmendedTermsOtherTerms;
  changes: TermChange[];
}

export type AmendmentDetailStatus = typeof AmendmentDetailStatus[keyof typeof AmendmentDetailStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AmendmentDetailStatus = {
  unsigned: 'unsigned',
  signed: 'signed',
  withdrawn: 'withdrawn',
} as const;

export type AmendmentDetailSource = typeof AmendmentDetailSource[keyof typeof AmendmentDetailSource];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AmendmentDetailSource = {
  generated: 'generated',
  uploaded: 'uploaded',
  summary: 'summary',
} as const;

export type AmendmentDetailSignedOn = string | null;

export type AmendmentDetailPdfStatus = typeof AmendmentDetailPdfStatus[keyof typeof AmendmentDetailPdfStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AmendmentDetailPdfStatus = {
  pending: 'pending',
  ready: 'ready',
  failed: 'failed',
} as const;

export type AmendmentDetailFileId = string | null;

export type AmendmentDetailMimeType = string | null;

export type AmendmentDetailPageCount = number | null;

export interface AmendmentDetail {
  id: string;
  title: string;
  status: AmendmentDetailStatus;
  source: AmendmentDetailSource;
  terms: AmendedTerms;
  signedOn: AmendmentDetailSignedOn;
  isContractEnded: boolean;
  pdfStatus: AmendmentDetailPdfStatus;
  fileId: AmendmentDetailFileId;
  mimeType: AmendmentDetailMimeType;
  pageCount: AmendmentDetailPageCount;
  createdAt: string;
}

export type TerminationDetailNote = string | null;

export type TerminationDetailEarnestDisposition = typeof TerminationDetailEarnestDisposition[keyof typeof TerminationDetailEarnestDisposition];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TerminationDetailEarnestDisposition = {
  returned_to_buyer: 'returned_to_buyer',
  paid_to_seller: 'paid_to_seller',
  split: 'split',
  disputed: 'disputed',
  not_deposited: 'not_deposited',
} as const;

export type TerminationDetailSellerShareCents = number | null;

export type TerminationDetailDocumentId = string | null;

export interface TerminationDetail {
  id: string;
  terminatedOn: string;
  reasonLabel: string;
  note: TerminationDetailNote;
  buyerNames: string;
  priceCents: number;
  earnestDisposition: TerminationDetailEarnestDisposition;
  earnestCents: number;
  sellerShareCents: TerminationDetailSellerShareCents;
  earnestSummary: string;
  documentId: TerminationDetailDocumentId;
}

export type ContractOverviewContract = CurrentContract | null;

export interface ContractOverview {
  transaction: TransactionContext;
  contract: ContractOverviewContract;
  amendments: AmendmentDetail[];
  terminations: TerminationDetail[];
  backupOfferCount: number;
}

export interface DeadlineDateInput {
  deadlineId: string;
  dueOn: string;
}

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type AmendmentInputPriceCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type AmendmentInputSellerConcessionCents = number | null;

export type AmendmentInputCloseDate = string | null;

export type AmendmentInputPossessionOn = string | null;

/**
 * @maxLength 10000
 */
export type AmendmentInputRepairs = string | null;

/**
 * @maxLength 10000
 */
export type AmendmentInputOtherTerms = string | null;

export type AmendmentInputDocumentId = string | null;

export type AmendmentInputReplacesAmendmentId = string | null;

export interface AmendmentInput {
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  priceCents?: AmendmentInputPriceCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  sellerConcessionCents?: AmendmentInputSellerConcessionCents;
  closeDate?: AmendmentInputCloseDate;
  possessionOn?: AmendmentInputPossessionOn;
  /** @maxItems 50 */
  deadlines?: DeadlineDateInput[];
  /** @maxLength 10000 */
  repairs?: AmendmentInputRepairs;
  /** @maxLength 10000 */
  otherTerms?: AmendmentInputOtherTerms;
  documentId?: AmendmentInputDocumentId;
  replacesAmendmentId?: AmendmentInputReplacesAmendmentId;
}

export type TimelineEntryDeadlineType = typeof TimelineEntryDeadlineType[keyof typeof TimelineEntryDeadlineType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimelineEntryDeadlineType = {
  offer_expiry: 'offer_expiry',
  earnest_money: 'earnest_money',
  additional_earnest_money: 'additional_earnest_money',
  option_fee: 'option_fee',
  option: 'option',
  seller_disclosures: 'seller_disclosures',
  inspection: 'inspection',
  lead_paint: 'lead_paint',
  appraisal: 'appraisal',
  financing: 'financing',
  title: 'title',
  hoa_review: 'hoa_review',
  insurance: 'insurance',
  sale_of_home: 'sale_of_home',
  closing_disclosure: 'closing_disclosure',
  walkthrough: 'walkthrough',
  closing: 'closing',
  possession: 'possession',
  listing_task: 'listing_task',
  other_contingency: 'other_contingency',
  other: 'other',
} as const;

export type TimelineEntryChange = typeof TimelineEntryChange[keyof typeof TimelineEntryChange];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimelineEntryChange = {
  added: 'added',
  moved: 'moved',
  unchanged: 'unchanged',
  skipped_done: 'skipped_done',
  skipped_manually_edited: 'skipped_manually_edited',
} as const;

export type TimelineEntryDueOn = string | null;

export type TimelineEntryDueAt = string | null;

export type TimelineEntryPreviousDueOn = string | null;

export type TimelineEntryWarning = string | null;

export interface TimelineEntry {
  title: string;
  deadlineType: TimelineEntryDeadlineType;
  change: TimelineEntryChange;
  dueOn: TimelineEntryDueOn;
  dueAt: TimelineEntryDueAt;
  previousDueOn: TimelineEntryPreviousDueOn;
  explanation: string;
  warning: TimelineEntryWarning;
}

export interface TimelinePreview {
  timezone: string;
  entries: TimelineEntry[];
}

export interface AmendmentPreview {
  changes: TermChange[];
  warnings: string[];
  timeline: TimelinePreview;
}

export type AmendmentSigningInputSignedDocumentId = string | null;

export interface AmendmentSigningInput {
  signedOn: string;
  signedDocumentId?: AmendmentSigningInputSignedDocumentId;
}

export type TerminationInputEarnestDisposition = typeof TerminationInputEarnestDisposition[keyof typeof TerminationInputEarnestDisposition];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TerminationInputEarnestDisposition = {
  returned_to_buyer: 'returned_to_buyer',
  paid_to_seller: 'paid_to_seller',
  split: 'split',
  disputed: 'disputed',
  not_deposited: 'not_deposited',
} as const;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type TerminationInputSellerShareCents = number | null;

export type TerminationInputReason = typeof TerminationInputReason[keyof typeof TerminationInputReason];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TerminationInputReason = {
  inspection: 'inspection',
  financing: 'financing',
  appraisal: 'appraisal',
  mutual_agreement: 'mutual_agreement',
  other: 'other',
} as const;

/**
 * @maxLength 10000
 */
export type TerminationInputNote = string | null;

export type TerminationInputDocumentId = string | null;

export interface TerminationInput {
  earnestDisposition: TerminationInputEarnestDisposition;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  earnestCents?: number;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  sellerShareCents?: TerminationInputSellerShareCents;
  terminatedOn: string;
  reason: TerminationInputReason;
  /** @maxLength 10000 */
  note?: TerminationInputNote;
  documentId?: TerminationInputDocumentId;
  returnsToActive: boolean;
}

export type EarnestOutcomeInputEarnestDisposition = typeof EarnestOutcomeInputEarnestDisposition[keyof typeof EarnestOutcomeInputEarnestDisposition];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const EarnestOutcomeInputEarnestDisposition = {
  returned_to_buyer: 'returned_to_buyer',
  paid_to_seller: 'paid_to_seller',
  split: 'split',
  disputed: 'disputed',
  not_deposited: 'not_deposited',
} as const;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type EarnestOutcomeInputSellerShareCents = number | null;

export interface EarnestOutcomeInput {
  earnestDisposition: EarnestOutcomeInputEarnestDisposition;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  earnestCents?: number;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  sellerShareCents?: EarnestOutcomeInputSellerShareCents;
}

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsInspection = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsLeadPaint = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsAppraisal = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsFinancing = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsTitle = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsHoaReview = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsInsurance = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsSaleOfHome = number | null;

export interface ContingencyDayCounts {
  /**
   * @minimum 0
   * @maximum 365
   */
  inspection: ContingencyDayCountsInspection;
  /**
   * @minimum 0
   * @maximum 365
   */
  leadPaint: ContingencyDayCountsLeadPaint;
  /**
   * @minimum 0
   * @maximum 365
   */
  appraisal: ContingencyDayCountsAppraisal;
  /**
   * @minimum 0
   * @maximum 365
   */
  financing: ContingencyDayCountsFinancing;
  /**
   * @minimum 0
   * @maximum 365
   */
  title: ContingencyDayCountsTitle;
  /**
   * @minimum 0
   * @maximum 365
   */
  hoaReview: ContingencyDayCountsHoaReview;
  /**
   * @minimum 0
   * @maximum 365
   */
  insurance: ContingencyDayCountsInsurance;
  /**
   * @minimum 0
   * @maximum 365
   */
  saleOfHome: ContingencyDayCountsSaleOfHome;
}

/**
 * @maxLength 200
 */
export type ReceivedTermsAgentName = string | null;

/**
 * @maxLength 200
 */
export type ReceivedTermsAgentBrokerageName = string | null;

/**
 * @maxLength 254
 */
export type ReceivedTermsAgentEmail = string | null;

/**
 * @maxLength 500
 */
export type ReceivedTermsAgentPhone = string | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsSellerConcessionCents = number | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type ReceivedTermsCompensationBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsCompensationCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsEscalationIncrementCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsEscalationCapCents = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ReceivedTermsEarnestDayCount = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsOptionFeeCents = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ReceivedTermsOptionDayCount = number | null;

export type ReceivedTermsFinancing = typeof ReceivedTermsFinancing[keyof typeof ReceivedTermsFinancing];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReceivedTermsFinancing = {
  cash: 'cash',
  conventional: 'conventional',
  fha: 'fha',
  va: 'va',
  other: 'other',
} as const;

export type ReceivedTermsOtherFinancing = 'usda' | 'seller_financing' | 'assumption' | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type ReceivedTermsDownPaymentBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsDownPaymentCents = number | null;

export type ReceivedTermsPossessionOn = string | null;

export type ReceivedTermsExpiresAt = string | null;

/**
 * @maxLength 10000
 */
export type ReceivedTermsAdditionalTerms = string | null;

export interface ReceivedTerms {
  /**
   * @minItems 1
   * @maxItems 8
   */
  buyerNames: string[];
  /** @maxLength 200 */
  agentName: ReceivedTermsAgentName;
  /** @maxLength 200 */
  agentBrokerageName: ReceivedTermsAgentBrokerageName;
  /** @maxLength 254 */
  agentEmail: ReceivedTermsAgentEmail;
  /** @maxLength 500 */
  agentPhone: ReceivedTermsAgentPhone;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  priceCents: number;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  sellerConcessionCents: ReceivedTermsSellerConcessionCents;
  /**
   * @minimum 0
   * @maximum 10000
   */
  compensationBasisPoints: ReceivedTermsCompensationBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  compensationCents: ReceivedTermsCompensationCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  escalationIncrementCents: ReceivedTermsEscalationIncrementCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  escalationCapCents: ReceivedTermsEscalationCapCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  earnestCents: number;
  /**
   * @minimum 0
   * @maximum 365
   */
  earnestDayCount: ReceivedTermsEarnestDayCount;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  optionFeeCents: ReceivedTermsOptionFeeCents;
  /**
   * @minimum 0
   * @maximum 365
   */
  optionDayCount: ReceivedTermsOptionDayCount;
  financing: ReceivedTermsFinancing;
  otherFinancing: ReceivedTermsOtherFinancing;
  /**
   * @minimum 0
   * @maximum 10000
   */
  downPaymentBasisPoints: ReceivedTermsDownPaymentBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  downPaymentCents: ReceivedTermsDownPaymentCents;
  contingencyDayCounts: ContingencyDayCounts;
  closeDate: string;
  possessionOn: ReceivedTermsPossessionOn;
  expiresAt: ReceivedTermsExpiresAt;
  /** @maxLength 10000 */
  additionalTerms: ReceivedTermsAdditionalTerms;
}

export interface SellerDeduction {
  label: string;
  amountCents: number;
}

export type ReceivedOfferDetailStatus = typeof ReceivedOfferDetailStatus[keyof typeof ReceivedOfferDetailStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReceivedOfferDetailStatus = {
  pending: 'pending',
  accepted: 'accepted',
  backup: 'backup',
  rejected: 'rejected',
  withdrawn: 'withdrawn',
  terminated: 'terminated',
} as const;

export type ReceivedOfferDetailDocumentId = string | null;

export interface ReceivedOfferDetail {
  id: string;
  status: ReceivedOfferDetailStatus;
  isExpired: boolean;
  buyerLabel: string;
  financingLabel: string;
  terms: ReceivedTerms;
  termLines: TermLine[];
  deductions: SellerDeduction[];
  netCents: number;
  warnings: string[];
  documentId: ReceivedOfferDetailDocumentId;
  createdAt: string;
}

export interface ComparisonCell {
  text: string;
  isBest: boolean;
}

export interface ComparisonRow {
  label: string;
  cells: ComparisonCell[];
  isTotal: boolean;
}

export interface ComparisonSection {
  title: string;
  rows: ComparisonRow[];
}

export interface OfferComparison {
  summary: string;
  netNote: string;
  offerIds: string[];
  sections: ComparisonSection[];
}

/**
 * @minimum 0
 * @maximum 10000
 */
export type SellerCostsListingFeeBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type SellerCostsClosingCostBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type SellerCostsMortgagePayoffCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type SellerCostsOtherCostCents = number | null;

export interface SellerCosts {
  /**
   * @minimum 0
   * @maximum 10000
   */
  listingFeeBasisPoints: SellerCostsListingFeeBasisPoints;
  /**
   * @minimum 0
   * @maximum 10000
   */
  closingCostBasisPoints: SellerCostsClosingCostBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  mortgagePayoffCents: SellerCostsMortgagePayoffCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  otherCostCents: SellerCostsOtherCostCents;
}

export interface ReceivedOfferOverview {
  transaction: TransactionContext;
  offers: ReceivedOfferDetail[];
  comparison: OfferComparison;
  sellerCosts: SellerCosts;
  isLeadPaintRegulated: boolean;
}

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsInputInspection = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsInputLeadPaint = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsInputAppraisal = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsInputFinancing = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsInputTitle = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsInputHoaReview = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsInputInsurance = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCountsInputSaleOfHome = number | null;

export interface ContingencyDayCountsInput {
  /**
   * @minimum 0
   * @maximum 365
   */
  inspection?: ContingencyDayCountsInputInspection;
  /**
   * @minimum 0
   * @maximum 365
   */
  leadPaint?: ContingencyDayCountsInputLeadPaint;
  /**
   * @minimum 0
   * @maximum 365
   */
  appraisal?: ContingencyDayCountsInputAppraisal;
  /**
   * @minimum 0
   * @maximum 365
   */
  financing?: ContingencyDayCountsInputFinancing;
  /**
   * @minimum 0
   * @maximum 365
   */
  title?: ContingencyDayCountsInputTitle;
  /**
   * @minimum 0
   * @maximum 365
   */
  hoaReview?: ContingencyDayCountsInputHoaReview;
  /**
   * @minimum 0
   * @maximum 365
   */
  insurance?: ContingencyDayCountsInputInsurance;
  /**
   * @minimum 0
   * @maximum 365
   */
  saleOfHome?: ContingencyDayCountsInputSaleOfHome;
}

/**
 * @maxLength 200
 */
export type ReceivedTermsInputAgentName = string | null;

/**
 * @maxLength 200
 */
export type ReceivedTermsInputAgentBrokerageName = string | null;

/**
 * @maxLength 254
 */
export type ReceivedTermsInputAgentEmail = string | null;

/**
 * @maxLength 500
 */
export type ReceivedTermsInputAgentPhone = string | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsInputSellerConcessionCents = number | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type ReceivedTermsInputCompensationBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsInputCompensationCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsInputEscalationIncrementCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsInputEscalationCapCents = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ReceivedTermsInputEarnestDayCount = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsInputOptionFeeCents = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ReceivedTermsInputOptionDayCount = number | null;

export type ReceivedTermsInputFinancing = typeof ReceivedTermsInputFinancing[keyof typeof ReceivedTermsInputFinancing];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReceivedTermsInputFinancing = {
  cash: 'cash',
  conventional: 'conventional',
  fha: 'fha',
  va: 'va',
  other: 'other',
} as const;

export type ReceivedTermsInputOtherFinancing = 'usda' | 'seller_financing' | 'assumption' | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type ReceivedTermsInputDownPaymentBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type ReceivedTermsInputDownPaymentCents = number | null;

export type ReceivedTermsInputPossessionOn = string | null;

export type ReceivedTermsInputExpiresAt = string | null;

/**
 * @maxLength 10000
 */
export type ReceivedTermsInputAdditionalTerms = string | null;

export interface ReceivedTermsInput {
  /**
   * @minItems 1
   * @maxItems 8
   */
  buyerNames: string[];
  /** @maxLength 200 */
  agentName?: ReceivedTermsInputAgentName;
  /** @maxLength 200 */
  agentBrokerageName?: ReceivedTermsInputAgentBrokerageName;
  /** @maxLength 254 */
  agentEmail?: ReceivedTermsInputAgentEmail;
  /** @maxLength 500 */
  agentPhone?: ReceivedTermsInputAgentPhone;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  priceCents: number;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  sellerConcessionCents?: ReceivedTermsInputSellerConcessionCents;
  /**
   * @minimum 0
   * @maximum 10000
   */
  compensationBasisPoints?: ReceivedTermsInputCompensationBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  compensationCents?: ReceivedTermsInputCompensationCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  escalationIncrementCents?: ReceivedTermsInputEscalationIncrementCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  escalationCapCents?: ReceivedTermsInputEscalationCapCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  earnestCents: number;
  /**
   * @minimum 0
   * @maximum 365
   */
  earnestDayCount?: ReceivedTermsInputEarnestDayCount;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  optionFeeCents?: ReceivedTermsInputOptionFeeCents;
  /**
   * @minimum 0
   * @maximum 365
   */
  optionDayCount?: ReceivedTermsInputOptionDayCount;
  financing: ReceivedTermsInputFinancing;
  otherFinancing?: ReceivedTermsInputOtherFinancing;
  /**
   * @minimum 0
   * @maximum 10000
   */
  downPaymentBasisPoints?: ReceivedTermsInputDownPaymentBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  downPaymentCents?: ReceivedTermsInputDownPaymentCents;
  contingencyDayCounts?: ContingencyDayCountsInput;
  closeDate: string;
  possessionOn?: ReceivedTermsInputPossessionOn;
  expiresAt?: ReceivedTermsInputExpiresAt;
  /** @maxLength 10000 */
  additionalTerms?: ReceivedTermsInputAdditionalTerms;
}

export type ReceivedOfferInputDocumentId = string | null;

export interface ReceivedOfferInput {
  terms: ReceivedTermsInput;
  documentId?: ReceivedOfferInputDocumentId;
}

export type OfferDecisionInputStatus = typeof OfferDecisionInputStatus[keyof typeof OfferDecisionInputStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferDecisionInputStatus = {
  pending: 'pending',
  backup: 'backup',
  rejected: 'rejected',
  withdrawn: 'withdrawn',
} as const;

export interface OfferDecisionInput {
  status: OfferDecisionInputStatus;
}

export type CountingOverrideInputDayUnit = 'calendar' | 'business' | null;

export type CountingOverrideInputRollsForward = boolean | null;

export type CountingOverrideInputEndTime = string | null;

export interface CountingOverrideInput {
  dayUnit?: CountingOverrideInputDayUnit;
  rollsForward?: CountingOverrideInputRollsForward;
  endTime?: CountingOverrideInputEndTime;
}

export type ReceivedAcceptanceInputPossessionOn = string | null;

export type ReceivedAcceptanceInputSignedDocumentId = string | null;

export type ReceivedAcceptanceInputFormOverride = CountingOverrideInput | null;

export interface ReceivedAcceptanceInput {
  acceptedOn: string;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  priceCents: number;
  closeDate: string;
  possessionOn?: ReceivedAcceptanceInputPossessionOn;
  signedDocumentId?: ReceivedAcceptanceInputSignedDocumentId;
  formOverride?: ReceivedAcceptanceInputFormOverride;
  backupOfferIds?: string[];
}

export interface ReceivedAcceptancePreview {
  netCents: number;
  warnings: string[];
  timeline: TimelinePreview;
}

/**
 * @minimum 0
 * @maximum 10000
 */
export type SellerCostsInputListingFeeBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type SellerCostsInputClosingCostBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type SellerCostsInputMortgagePayoffCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type SellerCostsInputOtherCostCents = number | null;

export interface SellerCostsInput {
  /**
   * @minimum 0
   * @maximum 10000
   */
  listingFeeBasisPoints?: SellerCostsInputListingFeeBasisPoints;
  /**
   * @minimum 0
   * @maximum 10000
   */
  closingCostBasisPoints?: SellerCostsInputClosingCostBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  mortgagePayoffCents?: SellerCostsInputMortgagePayoffCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  otherCostCents?: SellerCostsInputOtherCostCents;
}

export type ComparisonExportPdfStatus = typeof ComparisonExportPdfStatus[keyof typeof ComparisonExportPdfStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ComparisonExportPdfStatus = {
  pending: 'pending',
  ready: 'ready',
  failed: 'failed',
} as const;

export type ComparisonExportDocumentId = string | null;

export interface ComparisonExport {
  id: string;
  pdfStatus: ComparisonExportPdfStatus;
  documentId: ComparisonExportDocumentId;
}

export interface Health {
  databaseReachable: boolean;
}

export type DueDateInputDeadlineType = typeof DueDateInputDeadlineType[keyof typeof DueDateInputDeadlineType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DueDateInputDeadlineType = {
  offer_expiry: 'offer_expiry',
  earnest_money: 'earnest_money',
  additional_earnest_money: 'additional_earnest_money',
  option_fee: 'option_fee',
  option: 'option',
  seller_disclosures: 'seller_disclosures',
  inspection: 'inspection',
  lead_paint: 'lead_paint',
  appraisal: 'appraisal',
  financing: 'financing',
  title: 'title',
  hoa_review: 'hoa_review',
  insurance: 'insurance',
  sale_of_home: 'sale_of_home',
  closing_disclosure: 'closing_disclosure',
  walkthrough: 'walkthrough',
  closing: 'closing',
  possession: 'possession',
  listing_task: 'listing_task',
  other_contingency: 'other_contingency',
  other: 'other',
} as const;

export type DueDateInputFormOverride = CountingOverrideInput | null;

export interface DueDateInput {
  /** @maxLength 500 */
  stateCode: string;
  deadlineType: DueDateInputDeadlineType;
  anchorOn: string;
  /**
   * @minimum -730
   * @maximum 730
   */
  dayCount: number;
  formOverride?: DueDateInputFormOverride;
}

export interface DueDate {
  dueOn: string;
  dueAt: string;
  explanation: string;
}

export interface StatePreset {
  stateCode: string;
  stateName: string;
  description: string;
}

export type StateOverrideDayUnit = 'calendar' | 'business' | null;

export type StateOverrideRollsForward = boolean | null;

export type StateOverrideEndTime = string | null;

export interface StateOverride {
  dayUnit: StateOverrideDayUnit;
  rollsForward: StateOverrideRollsForward;
  endTime: StateOverrideEndTime;
  stateCode: string;
}

export interface OfficeCounting {
  officeId: string;
  officeName: string;
  states: StateOverride[];
}

export interface CountingSettings {
  presets: StatePreset[];
  offices: OfficeCounting[];
}

export type OfficeRuleInputDayUnit = 'calendar' | 'business' | null;

export type OfficeRuleInputRollsForward = boolean | null;

export type OfficeRuleInputEndTime = string | null;

export interface OfficeRuleInput {
  dayUnit?: OfficeRuleInputDayUnit;
  rollsForward?: OfficeRuleInputRollsForward;
  endTime?: OfficeRuleInputEndTime;
  officeId: string;
  /** @maxLength 500 */
  stateCode: string;
}

export type DeadlineDeadlineType = typeof DeadlineDeadlineType[keyof typeof DeadlineDeadlineType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeadlineDeadlineType = {
  offer_expiry: 'offer_expiry',
  earnest_money: 'earnest_money',
  additional_earnest_money: 'additional_earnest_money',
  option_fee: 'option_fee',
  option: 'option',
  seller_disclosures: 'seller_disclosures',
  inspection: 'inspection',
  lead_paint: 'lead_paint',
  appraisal: 'appraisal',
  financing: 'financing',
  title: 'title',
  hoa_review: 'hoa_review',
  insurance: 'insurance',
  sale_of_home: 'sale_of_home',
  closing_disclosure: 'closing_disclosure',
  walkthrough: 'walkthrough',
  closing: 'closing',
  possession: 'possession',
  listing_task: 'listing_task',
  other_contingency: 'other_contingency',
  other: 'other',
} as const;

export type DeadlineDueAt = string | null;

export type DeadlineDoneAt = string | null;

export type DeadlineAnchor = 'acceptance' | 'closing' | 'document' | null;

export type DeadlineDayUnit = typeof DeadlineDayUnit[keyof typeof DeadlineDayUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeadlineDayUnit = {
  calendar: 'calendar',
  business: 'business',
} as const;

export type DeadlineDocumentName = string | null;

export type DeadlineDocumentReceivedOn = string | null;

export type DeadlineExplanation = string | null;

export interface Deadline {
  id: string;
  transactionId: string;
  address: string;
  timezone: string;
  title: string;
  deadlineType: DeadlineDeadlineType;
  dueAt: DeadlineDueAt;
  done: boolean;
  doneAt: DeadlineDoneAt;
  cancelled: boolean;
  remindDaysBefore: number;
  anchor: DeadlineAnchor;
  dayCount: number;
  dayUnit: DeadlineDayUnit;
  documentName: DeadlineDocumentName;
  documentReceivedOn: DeadlineDocumentReceivedOn;
  explanation: DeadlineExplanation;
  manuallyEdited: boolean;
  updatedAt: string;
}

export type DeadlinePageNextCursor = string | null;

export interface DeadlinePage {
  items: Deadline[];
  nextCursor: DeadlinePageNextCursor;
}

export type DeadlineInputId = string | null;

export interface DeadlineInput {
  id?: DeadlineInputId;
  /** @maxLength 200 */
  title: string;
  dueAt: string;
  /**
   * @minimum 0
   * @maximum 14
   */
  remindDaysBefore?: number;
}

export interface DeadlineReminder {
  deadlineId: string;
  title: string;
  body: string;
  remindAt: string;
  linkPath: string;
}

export interface DeadlineReminders {
  upcoming: DeadlineReminder[];
  current: DeadlineReminder[];
}

export type DeadlineChangesInputDocumentReceivedOn = string | null;

export interface DeadlineChangesInput {
  updatedAt: string;
  /** @maxLength 200 */
  title?: string;
  dueAt?: string;
  done?: boolean;
  /**
   * @minimum 0
   * @maximum 14
   */
  remindDaysBefore?: number;
  documentReceivedOn?: DeadlineChangesInputDocumentReceivedOn;
}

export type CountingOverrideDayUnit = 'calendar' | 'business' | null;

export type CountingOverrideRollsForward = boolean | null;

export type CountingOverrideEndTime = string | null;

export interface CountingOverride {
  dayUnit: CountingOverrideDayUnit;
  rollsForward: CountingOverrideRollsForward;
  endTime: CountingOverrideEndTime;
}

export type PeriodSuggestionDeadlineType = typeof PeriodSuggestionDeadlineType[keyof typeof PeriodSuggestionDeadlineType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PeriodSuggestionDeadlineType = {
  offer_expiry: 'offer_expiry',
  earnest_money: 'earnest_money',
  additional_earnest_money: 'additional_earnest_money',
  option_fee: 'option_fee',
  option: 'option',
  seller_disclosures: 'seller_disclosures',
  inspection: 'inspection',
  lead_paint: 'lead_paint',
  appraisal: 'appraisal',
  financing: 'financing',
  title: 'title',
  hoa_review: 'hoa_review',
  insurance: 'insurance',
  sale_of_home: 'sale_of_home',
  closing_disclosure: 'closing_disclosure',
  walkthrough: 'walkthrough',
  closing: 'closing',
  possession: 'possession',
  listing_task: 'listing_task',
  other_contingency: 'other_contingency',
  other: 'other',
} as const;

export type PeriodSuggestionAnchor = typeof PeriodSuggestionAnchor[keyof typeof PeriodSuggestionAnchor];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PeriodSuggestionAnchor = {
  acceptance: 'acceptance',
  closing: 'closing',
  document: 'document',
} as const;

export type PeriodSuggestionDocumentName = string | null;

export interface PeriodSuggestion {
  deadlineType: PeriodSuggestionDeadlineType;
  title: string;
  dayCount: number;
  anchor: PeriodSuggestionAnchor;
  documentName: PeriodSuggestionDocumentName;
  isUsual: boolean;
}

export interface TimelineDefaults {
  presetDescription: string;
  officeOverride: CountingOverride;
  periods: PeriodSuggestion[];
}

export type TimelinePeriodInputDeadlineType = typeof TimelinePeriodInputDeadlineType[keyof typeof TimelinePeriodInputDeadlineType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimelinePeriodInputDeadlineType = {
  offer_expiry: 'offer_expiry',
  earnest_money: 'earnest_money',
  additional_earnest_money: 'additional_earnest_money',
  option_fee: 'option_fee',
  option: 'option',
  seller_disclosures: 'seller_disclosures',
  inspection: 'inspection',
  lead_paint: 'lead_paint',
  appraisal: 'appraisal',
  financing: 'financing',
  title: 'title',
  hoa_review: 'hoa_review',
  insurance: 'insurance',
  sale_of_home: 'sale_of_home',
  closing_disclosure: 'closing_disclosure',
  walkthrough: 'walkthrough',
  closing: 'closing',
  possession: 'possession',
  listing_task: 'listing_task',
  other_contingency: 'other_contingency',
  other: 'other',
} as const;

export type TimelinePeriodInputAnchor = typeof TimelinePeriodInputAnchor[keyof typeof TimelinePeriodInputAnchor];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimelinePeriodInputAnchor = {
  acceptance: 'acceptance',
  closing: 'closing',
  document: 'document',
} as const;

/**
 * @maxLength 200
 */
export type TimelinePeriodInputTitle = string | null;

/**
 * @maxLength 200
 */
export type TimelinePeriodInputDocumentName = string | null;

export interface TimelinePeriodInput {
  deadlineType: TimelinePeriodInputDeadlineType;
  /**
   * @minimum -730
   * @maximum 730
   */
  dayCount: number;
  anchor?: TimelinePeriodInputAnchor;
  /** @maxLength 200 */
  title?: TimelinePeriodInputTitle;
  /** @maxLength 200 */
  documentName?: TimelinePeriodInputDocumentName;
}

export type TimelineInputClosingTime = string | null;

export type TimelineInputFormOverride = CountingOverrideInput | null;

export interface TimelineInput {
  acceptedOn: string;
  closeDate: string;
  periods?: TimelinePeriodInput[];
  closingTime?: TimelineInputClosingTime;
  formOverride?: TimelineInputFormOverride;
}

export interface ContractDatesInput {
  acceptedOn: string;
  closeDate: string;
}

export interface DncCheckInput {
  /** @maxLength 500 */
  phone: string;
}

export type DncEntryReason = string | null;

export type DncEntryAddedByName = string | null;

export interface DncEntry {
  id: string;
  phoneE164: string;
  reason: DncEntryReason;
  addedByName: DncEntryAddedByName;
  createdAt: string;
}

export type DncCheckResult = typeof DncCheckResult[keyof typeof DncCheckResult];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DncCheckResult = {
  internal: 'internal',
  national: 'national',
  clear: 'clear',
  not_covered: 'not_covered',
} as const;

export type DncCheckListDate = string | null;

export type DncCheckEntry = DncEntry | null;

export interface DncCheck {
  id: string;
  phoneE164: string;
  result: DncCheckResult;
  listDate: DncCheckListDate;
  isStale: boolean;
  userName: string;
  createdAt: string;
  entry: DncCheckEntry;
}

export type DncInquiryResult = typeof DncInquiryResult[keyof typeof DncInquiryResult];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DncInquiryResult = {
  internal: 'internal',
  national: 'national',
  clear: 'clear',
  not_covered: 'not_covered',
} as const;

export type DncInquiryListDate = string | null;

export interface DncInquiry {
  id: string;
  phoneE164: string;
  result: DncInquiryResult;
  listDate: DncInquiryListDate;
  isStale: boolean;
  userName: string;
  createdAt: string;
}

export type DncInquiryPageNextCursor = string | null;

export interface DncInquiryPage {
  items: DncInquiry[];
  nextCursor: DncInquiryPageNextCursor;
}

/**
 * @maxLength 500
 */
export type DncInquirySearchInputCursor = string | null;

export type DncInquirySearchInputResult = 'internal' | 'national' | 'clear' | 'not_covered' | null;

export type DncInquirySearchInputFromOn = string | null;

export type DncInquirySearchInputToOn = string | null;

export interface DncInquirySearchInput {
  /** @maxLength 500 */
  cursor?: DncInquirySearchInputCursor;
  result?: DncInquirySearchInputResult;
  fromOn?: DncInquirySearchInputFromOn;
  toOn?: DncInquirySearchInputToOn;
  /** @maxLength 500 */
  search?: string;
}

export interface DncEntryInput {
  /** @maxLength 500 */
  phone: string;
  /** @maxLength 500 */
  reason: string;
}

/**
 * @maxLength 500
 */
export type DncEntrySearchInputCursor = string | null;

export interface DncEntrySearchInput {
  /** @maxLength 500 */
  cursor?: DncEntrySearchInputCursor;
  /** @maxLength 500 */
  search?: string;
}

export type DncEntryPageNextCursor = string | null;

export interface DncEntryPage {
  items: DncEntry[];
  nextCursor: DncEntryPageNextCursor;
}

export interface DncEntryImportResult {
  addedCount: number;
  alreadyListedCount: number;
  invalidRowNumbers: number[];
}

export interface DncAreaCodeStatus {
  areaCode: number;
  phoneNumberCount: number;
  listDate: string;
  ageDays: number;
  isStale: boolean;
}

export type DncImportStatus = typeof DncImportStatus[keyof typeof DncImportStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DncImportStatus = {
  queued: 'queued',
  processing: 'processing',
  completed: 'completed',
  failed: 'failed',
} as const;

export type DncImportFailureReason = string | null;

export interface DncImport {
  id: string;
  fileName: string;
  status: DncImportStatus;
  progressPercent: number;
  phoneNumberCount: number;
  areaCodeCount: number;
  failureReason: DncImportFailureReason;
  needsConfirmation: boolean;
  createdAt: string;
}

export type DncNationalListAccountNumber = string | null;

export type DncNationalListLatestImport = DncImport | null;

export interface DncNationalList {
  accountNumber: DncNationalListAccountNumber;
  areaCodes: DncAreaCodeStatus[];
  latestImport: DncNationalListLatestImport;
}

export interface DncSubscriptionInput {
  /** @maxLength 40 */
  accountNumber: string;
}

export type TransactionDocumentArchivedAt = string | null;

export interface TransactionDocument {
  id: string;
  transactionId: string;
  name: string;
  file: StoredFile;
  uploadedById: string;
  uploadedByName: string;
  isRetained: boolean;
  archivedAt: TransactionDocumentArchivedAt;
  createdAt: string;
}

export type TransactionDocumentPageNextCursor = string | null;

export interface TransactionDocumentPage {
  items: TransactionDocument[];
  nextCursor: TransactionDocumentPageNextCursor;
}

export interface DocumentNameInput {
  /** @maxLength 200 */
  name: string;
}

export type FormApplicabilityPropertyTypesItem = typeof FormApplicabilityPropertyTypesItem[keyof typeof FormApplicabilityPropertyTypesItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FormApplicabilityPropertyTypesItem = {
  single_family: 'single_family',
  townhouse: 'townhouse',
  condominium: 'condominium',
  multi_family: 'multi_family',
  land: 'land',
  other: 'other',
} as const;

export type FormApplicabilityFinancingTypesItem = typeof FormApplicabilityFinancingTypesItem[keyof typeof FormApplicabilityFinancingTypesItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FormApplicabilityFinancingTypesItem = {
  cash: 'cash',
  conventional: 'conventional',
  fha: 'fha',
  va: 'va',
  usda: 'usda',
  seller_financing: 'seller_financing',
  assumption: 'assumption',
} as const;

export type FormApplicabilityHasHoa = boolean | null;

/**
 * @minimum 1800
 * @maximum 2200
 */
export type FormApplicabilityBuiltBeforeYear = number | null;

export interface FormApplicability {
  stateCodes: string[];
  propertyTypes: FormApplicabilityPropertyTypesItem[];
  financingTypes: FormApplicabilityFinancingTypesItem[];
  hasHoa: FormApplicabilityHasHoa;
  /**
   * @minimum 1800
   * @maximum 2200
   */
  builtBeforeYear: FormApplicabilityBuiltBeforeYear;
}

export type LibraryFormPurpose = typeof LibraryFormPurpose[keyof typeof LibraryFormPurpose];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LibraryFormPurpose = {
  purchase_contract: 'purchase_contract',
  addendum: 'addendum',
  buyer_agreement: 'buyer_agreement',
} as const;

export type LibraryFormPreviewFile = StoredFile | null;

export interface LibraryForm {
  id: string;
  title: string;
  purpose: LibraryFormPurpose;
  applicability: FormApplicability;
  isEnabled: boolean;
  hasReadyMap: boolean;
  file: StoredFile;
  previewFile: LibraryFormPreviewFile;
}

export type LibraryFormPageNextCursor = string | null;

export interface LibraryFormPage {
  items: LibraryForm[];
  nextCursor: LibraryFormPageNextCursor;
}

export interface FormPageSize {
  width: number;
  height: number;
}

export type FormFieldType = typeof FormFieldType[keyof typeof FormFieldType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FormFieldType = {
  text: 'text',
  checkbox: 'checkbox',
  signature: 'signature',
} as const;

export interface FormField {
  id: string;
  type: FormFieldType;
  pageNumber: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface FormLayout {
  pageSizes: FormPageSize[];
  formFields: FormField[];
}

export type AssignedValueOption = string | null;

export interface AssignedValue {
  name: string;
  option: AssignedValueOption;
}

export type AssignedQuestionAnswerType = typeof AssignedQuestionAnswerType[keyof typeof AssignedQuestionAnswerType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AssignedQuestionAnswerType = {
  text: 'text',
  amount: 'amount',
  percent: 'percent',
  days: 'days',
  years: 'years',
  date: 'date',
  yes_no: 'yes_no',
  choice: 'choice',
  multiple_choice: 'multiple_choice',
} as const;

/**
 * @maxLength 200
 */
export type AssignedQuestionOptionLabel = string | null;

export interface AssignedQuestion {
  /** @maxLength 200 */
  label: string;
  answerType: AssignedQuestionAnswerType;
  /** @maxLength 200 */
  optionLabel: AssignedQuestionOptionLabel;
  isRequired: boolean;
}

export type AssignedSignerRole = typeof AssignedSignerRole[keyof typeof AssignedSignerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AssignedSignerRole = {
  buyer: 'buyer',
  seller: 'seller',
  agent: 'agent',
  other: 'other',
} as const;

export type AssignedSignerKind = typeof AssignedSignerKind[keyof typeof AssignedSignerKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AssignedSignerKind = {
  signature: 'signature',
  initials: 'initials',
  date: 'date',
} as const;

export interface AssignedSigner {
  role: AssignedSignerRole;
  /**
   * @minimum 0
   * @maximum 3
   */
  index: number;
  kind: AssignedSignerKind;
}

export type FieldAssignmentValue = AssignedValue | null;

export type FieldAssignmentQuestion = AssignedQuestion | null;

export type FieldAssignmentSigner = AssignedSigner | null;

export type FieldAssignmentContinuedFieldId = string | null;

export interface FieldAssignment {
  fieldId: string;
  value: FieldAssignmentValue;
  question: FieldAssignmentQuestion;
  signer: FieldAssignmentSigner;
  continuedFieldId: FieldAssignmentContinuedFieldId;
}

export interface FormValue {
  name: string;
  groupLabel: string;
  label: string;
  sample: string;
  options: FormOption[];
}

export interface TermCoverage {
  key: string;
  label: string;
  hasField: boolean;
  canBePrinted: boolean;
  isPrinted: boolean;
}

export interface FormDetail {
  form: LibraryForm;
  layout: FormLayout;
  assignments: FieldAssignment[];
  values: FormValue[];
  terms: TermCoverage[];
  questionCount: number;
  enablingObstacles: string[];
}

export type FormApplicabilityInputPropertyTypesItem = typeof FormApplicabilityInputPropertyTypesItem[keyof typeof FormApplicabilityInputPropertyTypesItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FormApplicabilityInputPropertyTypesItem = {
  single_family: 'single_family',
  townhouse: 'townhouse',
  condominium: 'condominium',
  multi_family: 'multi_family',
  land: 'land',
  other: 'other',
} as const;

export type FormApplicabilityInputFinancingTypesItem = typeof FormApplicabilityInputFinancingTypesItem[keyof typeof FormApplicabilityInputFinancingTypesItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FormApplicabilityInputFinancingTypesItem = {
  cash: 'cash',
  conventional: 'conventional',
  fha: 'fha',
  va: 'va',
  usda: 'usda',
  seller_financing: 'seller_financing',
  assumption: 'assumption',
} as const;

export type FormApplicabilityInputHasHoa = boolean | null;

/**
 * @minimum 1800
 * @maximum 2200
 */
export type FormApplicabilityInputBuiltBeforeYear = number | null;

export interface FormApplicabilityInput {
  stateCodes?: string[];
  propertyTypes?: FormApplicabilityInputPropertyTypesItem[];
  financingTypes?: FormApplicabilityInputFinancingTypesItem[];
  hasHoa?: FormApplicabilityInputHasHoa;
  /**
   * @minimum 1800
   * @maximum 2200
   */
  builtBeforeYear?: FormApplicabilityInputBuiltBeforeYear;
}

export type FormSettingsInputPurpose = typeof FormSettingsInputPurpose[keyof typeof FormSettingsInputPurpose];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FormSettingsInputPurpose = {
  purchase_contract: 'purchase_contract',
  addendum: 'addendum',
  buyer_agreement: 'buyer_agreement',
} as const;

export interface FormSettingsInput {
  /** @maxLength 200 */
  title: string;
  purpose: FormSettingsInputPurpose;
  applicability: FormApplicabilityInput;
}

/**
 * @maxLength 500
 */
export type AssignedValueInputOption = string | null;

export interface AssignedValueInput {
  /** @maxLength 500 */
  name: string;
  /** @maxLength 500 */
  option?: AssignedValueInputOption;
}

export type AssignedQuestionInputAnswerType = typeof AssignedQuestionInputAnswerType[keyof typeof AssignedQuestionInputAnswerType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AssignedQuestionInputAnswerType = {
  text: 'text',
  amount: 'amount',
  percent: 'percent',
  days: 'days',
  years: 'years',
  date: 'date',
  yes_no: 'yes_no',
  choice: 'choice',
  multiple_choice: 'multiple_choice',
} as const;

/**
 * @maxLength 200
 */
export type AssignedQuestionInputOptionLabel = string | null;

export interface AssignedQuestionInput {
  /** @maxLength 200 */
  label: string;
  answerType: AssignedQuestionInputAnswerType;
  /** @maxLength 200 */
  optionLabel?: AssignedQuestionInputOptionLabel;
  isRequired?: boolean;
}

export type AssignedSignerInputRole = typeof AssignedSignerInputRole[keyof typeof AssignedSignerInputRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AssignedSignerInputRole = {
  buyer: 'buyer',
  seller: 'seller',
  agent: 'agent',
  other: 'other',
} as const;

export type AssignedSignerInputKind = typeof AssignedSignerInputKind[keyof typeof AssignedSignerInputKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AssignedSignerInputKind = {
  signature: 'signature',
  initials: 'initials',
  date: 'date',
} as const;

export interface AssignedSignerInput {
  role: AssignedSignerInputRole;
  /**
   * @minimum 0
   * @maximum 3
   */
  index: number;
  kind: AssignedSignerInputKind;
}

export type FieldAssignmentInputValue = AssignedValueInput | null;

export type FieldAssignmentInputQuestion = AssignedQuestionInput | null;

export type FieldAssignmentInputSigner = AssignedSignerInput | null;

/**
 * @maxLength 500
 */
export type FieldAssignmentInputContinuedFieldId = string | null;

export interface FieldAssignmentInput {
  /** @maxLength 500 */
  fieldId: string;
  value?: FieldAssignmentInputValue;
  question?: FieldAssignmentInputQuestion;
  signer?: FieldAssignmentInputSigner;
  /** @maxLength 500 */
  continuedFieldId?: FieldAssignmentInputContinuedFieldId;
}

export interface PrintedTermsInput {
  termKeys: string[];
}

export interface FormEnabledInput {
  isEnabled: boolean;
}

export type FormAnswersInputAnswers = {[key: string]: string};

export interface FormAnswersInput {
  answers?: FormAnswersInputAnswers;
}

export type OfferSummaryStatus = typeof OfferSummaryStatus[keyof typeof OfferSummaryStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferSummaryStatus = {
  draft: 'draft',
  generated: 'generated',
  sent: 'sent',
  countered: 'countered',
  accepted: 'accepted',
  rejected: 'rejected',
  withdrawn: 'withdrawn',
  expired: 'expired',
  terminated: 'terminated',
} as const;

export type OfferSummaryTurn = 'buyer' | 'seller' | null;

export type OfferSummaryTransactionId = string | null;

export type OfferSummaryAddress = string | null;

export type OfferSummaryCity = string | null;

export type OfferSummaryMlsNumber = string | null;

export type OfferSummaryListingId = string | null;

export type OfferSummaryPriceCents = number | null;

export type OfferSummaryEarnestCents = number | null;

export type OfferSummaryFinancing = 'cash' | 'conventional' | 'fha' | 'va' | 'other' | null;

export type OfferSummaryContingenciesItem = typeof OfferSummaryContingenciesItem[keyof typeof OfferSummaryContingenciesItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferSummaryContingenciesItem = {
  inspection: 'inspection',
  lead_paint: 'lead_paint',
  appraisal: 'appraisal',
  financing: 'financing',
  title: 'title',
  hoa_review: 'hoa_review',
  insurance: 'insurance',
  sale_of_home: 'sale_of_home',
} as const;

export type OfferSummaryCloseDate = string | null;

export type OfferSummaryExpiresAt = string | null;

export type OfferSummaryCounterPriceCents = number | null;

export type OfferSummaryAcceptedOn = string | null;

export interface OfferSummary {
  id: string;
  status: OfferSummaryStatus;
  turn: OfferSummaryTurn;
  ownerId: string;
  ownerName: string;
  transactionId: OfferSummaryTransactionId;
  timezone: string;
  address: OfferSummaryAddress;
  city: OfferSummaryCity;
  mlsNumber: OfferSummaryMlsNumber;
  listingId: OfferSummaryListingId;
  hasPhoto: boolean;
  buyers: string[];
  priceCents: OfferSummaryPriceCents;
  earnestCents: OfferSummaryEarnestCents;
  financing: OfferSummaryFinancing;
  contingencies: OfferSummaryContingenciesItem[];
  closeDate: OfferSummaryCloseDate;
  expiresAt: OfferSummaryExpiresAt;
  counterPriceCents: OfferSummaryCounterPriceCents;
  acceptedOn: OfferSummaryAcceptedOn;
  updatedAt: string;
}

export type ShowingPersonPhone = string | null;

export interface ShowingPerson {
  name: string;
  phone: ShowingPersonPhone;
}

export type ShowingRecipientStatus = typeof ShowingRecipientStatus[keyof typeof ShowingRecipientStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ShowingRecipientStatus = {
  pending: 'pending',
  declined: 'declined',
  accepted: 'accepted',
  taken: 'taken',
  withdrawn: 'withdrawn',
} as const;

export interface ShowingRecipient {
  id: string;
  name: string;
  status: ShowingRecipientStatus;
}

export type ShowingRole = typeof ShowingRole[keyof typeof ShowingRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ShowingRole = {
  requester: 'requester',
  assignee: 'assignee',
  invitee: 'invitee',
} as const;

export type ShowingStatus = typeof ShowingStatus[keyof typeof ShowingStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ShowingStatus = {
  open: 'open',
  offered: 'offered',
  accepted: 'accepted',
  completed: 'completed',
  cancelled: 'cancelled',
  expired: 'expired',
} as const;

export type ShowingCity = string | null;

export type ShowingPhotoListingId = string | null;

export type ShowingNotes = string | null;

export type ShowingInvitationStatus = 'pending' | 'declined' | 'accepted' | 'taken' | 'withdrawn' | null;

export type ShowingReplyBy = string | null;

export type ShowingAssignee = ShowingPerson | null;

export type ShowingClient = ShowingPerson | null;

export type ShowingAccessNotes = string | null;

export type ShowingFeedback = string | null;

export type ShowingClientInterest = 'high' | 'medium' | 'low' | null;

export type ShowingTransactionId = string | null;

export type ShowingNextBatchAt = string | null;

export interface Showing {
  id: string;
  role: ShowingRole;
  status: ShowingStatus;
  address: string;
  city: ShowingCity;
  photoListingId: ShowingPhotoListingId;
  timezone: string;
  windowStart: string;
  windowEnd: string;
  notes: ShowingNotes;
  feeCents: number;
  requester: ShowingPerson;
  invitationStatus: ShowingInvitationStatus;
  replyBy: ShowingReplyBy;
  assignee: ShowingAssignee;
  client: ShowingClient;
  accessNotes: ShowingAccessNotes;
  feedback: ShowingFeedback;
  clientInterest: ShowingClientInterest;
  transactionId: ShowingTransactionId;
  routedTo: ShowingRecipient[];
  nextBatchAt: ShowingNextBatchAt;
}

export type HomePendingCommissionCents = number | null;

export interface Home {
  hasTransactions: boolean;
  activeTransactionCount: number;
  underContractCents: number;
  pendingCommissionCents: HomePendingCommissionCents;
  deadlines: Deadline[];
  hasMoreDueDeadlines: boolean;
  awaitingOffers: OfferSummary[];
  openShowings: Showing[];
}

export type MlsConnectionVendor = typeof MlsConnectionVendor[keyof typeof MlsConnectionVendor];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MlsConnectionVendor = {
  standard: 'standard',
  bridge: 'bridge',
  trestle: 'trestle',
  mls_grid: 'mls_grid',
  spark: 'spark',
} as const;

export type MlsConnectionTokenUrl = string | null;

export type MlsConnectionClientId = string | null;

export type MlsConnectionOriginatingSystemName = string | null;

export type MlsConnectionListingIdPrefix = string | null;

export type MlsConnectionTestedAt = string | null;

export type MlsConnectionTestFailure = 'forbidden_address' | 'unreachable' | 'timeout' | 'credentials_rejected' | 'token_endpoint_invalid' | 'access_denied' | 'resource_not_found' | 'query_rejected' | 'rate_limited' | 'server_error' | 'invalid_response' | 'response_too_large' | 'empty_feed' | 'ambiguous_listing' | null;

export interface MlsConnection {
  id: string;
  name: string;
  vendor: MlsConnectionVendor;
  baseUrl: string;
  tokenUrl: MlsConnectionTokenUrl;
  clientId: MlsConnectionClientId;
  originatingSystemName: MlsConnectionOriginatingSystemName;
  listingIdPrefix: MlsConnectionListingIdPrefix;
  testedAt: MlsConnectionTestedAt;
  testFailure: MlsConnectionTestFailure;
  memberCount: number;
}

export type MlsConnectionPageNextCursor = string | null;

export interface MlsConnectionPage {
  items: MlsConnection[];
  nextCursor: MlsConnectionPageNextCursor;
}

export type MlsConnectionInputVendor = typeof MlsConnectionInputVendor[keyof typeof MlsConnectionInputVendor];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MlsConnectionInputVendor = {
  standard: 'standard',
  bridge: 'bridge',
  trestle: 'trestle',
  mls_grid: 'mls_grid',
  spark: 'spark',
} as const;

/**
 * @maxLength 4096
 */
export type MlsConnectionInputSecret = string | null;

/**
 * @maxLength 500
 */
export type MlsConnectionInputTokenUrl = string | null;

/**
 * @maxLength 200
 */
export type MlsConnectionInputClientId = string | null;

/**
 * @maxLength 200
 */
export type MlsConnectionInputOriginatingSystemName = string | null;

/**
 * @maxLength 200
 */
export type MlsConnectionInputListingIdPrefix = string | null;

export interface MlsConnectionInput {
  /** @maxLength 200 */
  name: string;
  vendor: MlsConnectionInputVendor;
  /** @maxLength 500 */
  baseUrl: string;
  /** @maxLength 4096 */
  secret?: MlsConnectionInputSecret;
  /** @maxLength 500 */
  tokenUrl?: MlsConnectionInputTokenUrl;
  /** @maxLength 200 */
  clientId?: MlsConnectionInputClientId;
  /** @maxLength 200 */
  originatingSystemName?: MlsConnectionInputOriginatingSystemName;
  /** @maxLength 200 */
  listingIdPrefix?: MlsConnectionInputListingIdPrefix;
}

export type MlsMemberConnectionId = string | null;

export type MlsMemberMlsMemberId = string | null;

export interface MlsMember {
  id: string;
  name: string;
  officeName: string;
  connectionId: MlsMemberConnectionId;
  mlsMemberId: MlsMemberMlsMemberId;
}

export type MlsMemberPageNextCursor = string | null;

export interface MlsMemberPage {
  items: MlsMember[];
  nextCursor: MlsMemberPageNextCursor;
}

export type MlsMemberInputConnectionId = string | null;

/**
 * @maxLength 200
 */
export type MlsMemberInputMlsMemberId = string | null;

export interface MlsMemberInput {
  connectionId?: MlsMemberInputConnectionId;
  /** @maxLength 200 */
  mlsMemberId?: MlsMemberInputMlsMemberId;
}

export type DocumentRuleKind = typeof DocumentRuleKind[keyof typeof DocumentRuleKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DocumentRuleKind = {
  seller_disclosure: 'seller_disclosure',
  lead_disclosure: 'lead_disclosure',
  hoa: 'hoa',
  other: 'other',
} as const;

export interface DocumentRule {
  /** @maxLength 200 */
  title: string;
  kind: DocumentRuleKind;
  /**
   * @minItems 1
   * @maxItems 20
   */
  keywords: string[];
  isEnabled: boolean;
}

export interface DocumentRuleList {
  rules: DocumentRule[];
}

export type DocumentRuleInputKind = typeof DocumentRuleInputKind[keyof typeof DocumentRuleInputKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DocumentRuleInputKind = {
  seller_disclosure: 'seller_disclosure',
  lead_disclosure: 'lead_disclosure',
  hoa: 'hoa',
  other: 'other',
} as const;

export interface DocumentRuleInput {
  /** @maxLength 200 */
  title: string;
  kind: DocumentRuleInputKind;
  /**
   * @minItems 1
   * @maxItems 20
   */
  keywords: string[];
  isEnabled: boolean;
}

export interface DocumentRuleListInput {
  rules: DocumentRuleInput[];
}

export type ListingDocumentKind = typeof ListingDocumentKind[keyof typeof ListingDocumentKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListingDocumentKind = {
  seller_disclosure: 'seller_disclosure',
  lead_disclosure: 'lead_disclosure',
  hoa: 'hoa',
  other: 'other',
} as const;

export type ListingDocumentReason = string | null;

export type ListingDocumentFile = StoredFile | null;

export type ListingDocumentReadError = string | null;

export interface ListingDocument {
  id: string;
  title: string;
  kind: ListingDocumentKind;
  isRequired: boolean;
  reason: ListingDocumentReason;
  file: ListingDocumentFile;
  readError: ListingDocumentReadError;
}

export type ListingStatus = typeof ListingStatus[keyof typeof ListingStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListingStatus = {
  active: 'active',
  active_under_contract: 'active_under_contract',
  coming_soon: 'coming_soon',
  pending: 'pending',
  closed: 'closed',
  hold: 'hold',
  withdrawn: 'withdrawn',
  expired: 'expired',
  canceled: 'canceled',
  unknown: 'unknown',
} as const;

export type ListingAddress = string | null;

export type ListingCity = string | null;

export type ListingStateCode = string | null;

export type ListingPostalCode = string | null;

export type ListingCounty = string | null;

export type ListingLatitude = number | null;

export type ListingLongitude = number | null;

export type ListingListPriceCents = number | null;

export type ListingParcelNumber = string | null;

export type ListingLegalDescription = string | null;

export type ListingInclusions = string | null;

export type ListingExclusions = string | null;

export type ListingOwnerName = string | null;

export type ListingPropertySubType = string | null;

export type ListingYearBuilt = number | null;

export type ListingHasHoa = boolean | null;

export type ListingHasWell = boolean | null;

export type ListingHasSeptic = boolean | null;

export type ListingBedroomCount = number | null;

export type ListingBathroomCount = number | null;

export type ListingLivingAreaSquareFeet = number | null;

export type ListingDaysOnMarket = number | null;

export type ListingOnMarketOn = string | null;

export type ListingListAgentName = string | null;

export type ListingListAgentEmail = string | null;

export type ListingListAgentPhone = string | null;

export type ListingListAgentLicenseNumber = string | null;

export type ListingListOfficeName = string | null;

export interface Listing {
  id: string;
  mlsNumber: string;
  mlsName: string;
  fetchedAt: string;
  status: ListingStatus;
  address: ListingAddress;
  city: ListingCity;
  stateCode: ListingStateCode;
  postalCode: ListingPostalCode;
  county: ListingCounty;
  latitude: ListingLatitude;
  longitude: ListingLongitude;
  listPriceCents: ListingListPriceCents;
  parcelNumber: ListingParcelNumber;
  legalDescription: ListingLegalDescription;
  inclusions: ListingInclusions;
  exclusions: ListingExclusions;
  ownerName: ListingOwnerName;
  listingTerms: string[];
  propertySubType: ListingPropertySubType;
  yearBuilt: ListingYearBuilt;
  hasHoa: ListingHasHoa;
  hasWell: ListingHasWell;
  hasSeptic: ListingHasSeptic;
  bedroomCount: ListingBedroomCount;
  bathroomCount: ListingBathroomCount;
  livingAreaSquareFeet: ListingLivingAreaSquareFeet;
  daysOnMarket: ListingDaysOnMarket;
  onMarketOn: ListingOnMarketOn;
  listAgentName: ListingListAgentName;
  listAgentEmail: ListingListAgentEmail;
  listAgentPhone: ListingListAgentPhone;
  listAgentLicenseNumber: ListingListAgentLicenseNumber;
  listOfficeName: ListingListOfficeName;
  hasPhoto: boolean;
  documents: ListingDocument[];
}

export interface SmsReplyInput {
  /** @maxLength 500 */
  phone: string;
  /** @maxLength 10000 */
  text: string;
}

export interface ReportFigure {
  value: number;
  label: string;
}

export interface FeedbackQuote {
  text: string;
  caption: string;
}

export interface SharedVendor {
  id: string;
  name: string;
  categoryLabel: string;
  contactLines: string[];
}

export type MessageContentNote = string | null;

export type MessageContentReviewUrl = string | null;

export interface MessageContent {
  subject: string;
  heading: string;
  greeting: string;
  introduction: string;
  figures: ReportFigure[];
  quotes: FeedbackQuote[];
  vendors: SharedVendor[];
  note: MessageContentNote;
  reviewUrl: MessageContentReviewUrl;
}

export type ClientMessageOverviewPartyId = string | null;

export type ClientMessageOverviewKind = typeof ClientMessageOverviewKind[keyof typeof ClientMessageOverviewKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ClientMessageOverviewKind = {
  activity_report: 'activity_report',
  vendor_list: 'vendor_list',
  reminder: 'reminder',
  review_request: 'review_request',
} as const;

export type ClientMessageOverviewChannel = typeof ClientMessageOverviewChannel[keyof typeof ClientMessageOverviewChannel];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ClientMessageOverviewChannel = {
  email: 'email',
  sms: 'sms',
} as const;

export type ClientMessageOverviewStatus = typeof ClientMessageOverviewStatus[keyof typeof ClientMessageOverviewStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ClientMessageOverviewStatus = {
  queued: 'queued',
  sent: 'sent',
  failed: 'failed',
  cancelled: 'cancelled',
} as const;

export type ClientMessageOverviewFailureExplanation = string | null;

export interface ClientMessageOverview {
  id: string;
  partyId: ClientMessageOverviewPartyId;
  partyName: string;
  kind: ClientMessageOverviewKind;
  channel: ClientMessageOverviewChannel;
  recipient: string;
  content: MessageContent;
  body: string;
  status: ClientMessageOverviewStatus;
  sendAt: string;
  failureExplanation: ClientMessageOverviewFailureExplanation;
  isOutcomeUnknown: boolean;
  canCancel: boolean;
}

export type ClientMessageOverviewPageNextCursor = string | null;

export interface ClientMessageOverviewPage {
  items: ClientMessageOverview[];
  nextCursor: ClientMessageOverviewPageNextCursor;
}

export type ClientMessageInputId = string | null;

export type ClientMessageInputKind = typeof ClientMessageInputKind[keyof typeof ClientMessageInputKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ClientMessageInputKind = {
  activity_report: 'activity_report',
  vendor_list: 'vendor_list',
  reminder: 'reminder',
  review_request: 'review_request',
} as const;

export type ClientMessageInputChannel = typeof ClientMessageInputChannel[keyof typeof ClientMessageInputChannel];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ClientMessageInputChannel = {
  email: 'email',
  sms: 'sms',
} as const;

/**
 * @maxLength 2000
 */
export type ClientMessageInputNote = string | null;

export type ClientMessageInputSendAt = string | null;

/**
 * @maxLength 2000
 */
export type ClientMessageInputReviewUrl = string | null;

export interface ClientMessageInput {
  id?: ClientMessageInputId;
  partyId: string;
  kind: ClientMessageInputKind;
  channel: ClientMessageInputChannel;
  /** @maxLength 2000 */
  note?: ClientMessageInputNote;
  sendAt?: ClientMessageInputSendAt;
  /**
   * @minimum 1
   * @maximum 365
   */
  periodDays?: number;
  /** @maxItems 30 */
  feedbackIds?: string[];
  /** @maxItems 30 */
  vendorIds?: string[];
  /** @maxLength 2000 */
  reviewUrl?: ClientMessageInputReviewUrl;
}

export type MessagePreviewChannel = typeof MessagePreviewChannel[keyof typeof MessagePreviewChannel];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MessagePreviewChannel = {
  email: 'email',
  sms: 'sms',
} as const;

export interface MessagePreview {
  channel: MessagePreviewChannel;
  recipient: string;
  content: MessageContent;
  body: string;
  sendAt: string;
  isImmediate: boolean;
  isDeferred: boolean;
}

export type ChannelAvailabilityEmailBlockExplanation = string | null;

export type ChannelAvailabilitySmsBlockExplanation = string | null;

export interface ChannelAvailability {
  emailBlockExplanation: ChannelAvailabilityEmailBlockExplanation;
  smsBlockExplanation: ChannelAvailabilitySmsBlockExplanation;
}

export type OwnReviewLinkUrl = string | null;

export interface OwnReviewLink {
  url: OwnReviewLinkUrl;
}

export type ShowingLogEntryShownBy = string | null;

export type ShowingLogEntryFeedback = string | null;

export type ShowingLogEntryClientInterest = 'high' | 'medium' | 'low' | null;

export interface ShowingLogEntry {
  id: string;
  shownOn: string;
  shownBy: ShowingLogEntryShownBy;
  feedback: ShowingLogEntryFeedback;
  clientInterest: ShowingLogEntryClientInterest;
  isEditable: boolean;
}

export interface ShowingLog {
  entries: ShowingLogEntry[];
  figures: ReportFigure[];
}

/**
 * @maxLength 200
 */
export type LoggedShowingInputShownBy = string | null;

/**
 * @maxLength 2000
 */
export type LoggedShowingInputFeedback = string | null;

export type LoggedShowingInputClientInterest = 'high' | 'medium' | 'low' | null;

export interface LoggedShowingInput {
  shownOn: string;
  /** @maxLength 200 */
  shownBy?: LoggedShowingInputShownBy;
  /** @maxLength 2000 */
  feedback?: LoggedShowingInputFeedback;
  clientInterest?: LoggedShowingInputClientInterest;
}

export type InboxNotificationKind = typeof InboxNotificationKind[keyof typeof InboxNotificationKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const InboxNotificationKind = {
  deadline_reminder: 'deadline_reminder',
  offer_expiring: 'offer_expiring',
  offer_update: 'offer_update',
  signature_update: 'signature_update',
  showing_request: 'showing_request',
  showing_update: 'showing_update',
  referral: 'referral',
  delivery_failure: 'delivery_failure',
  work_reassigned: 'work_reassigned',
} as const;

export type InboxNotificationLinkPath = string | null;

export type InboxNotificationReadAt = string | null;

export interface InboxNotification {
  id: string;
  kind: InboxNotificationKind;
  title: string;
  body: string;
  linkPath: InboxNotificationLinkPath;
  readAt: InboxNotificationReadAt;
  createdAt: string;
}

export type InboxNotificationPageNextCursor = string | null;

export interface InboxNotificationPage {
  items: InboxNotification[];
  nextCursor: InboxNotificationPageNextCursor;
}

export interface UnreadNotificationCount {
  unreadCount: number;
}

export type ChannelSettingsKind = typeof ChannelSettingsKind[keyof typeof ChannelSettingsKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChannelSettingsKind = {
  deadline_reminder: 'deadline_reminder',
  offer_expiring: 'offer_expiring',
  offer_update: 'offer_update',
  signature_update: 'signature_update',
  showing_request: 'showing_request',
  showing_update: 'showing_update',
  referral: 'referral',
  delivery_failure: 'delivery_failure',
  work_reassigned: 'work_reassigned',
} as const;

export interface ChannelSettings {
  kind: ChannelSettingsKind;
  label: string;
  description: string;
  isTimeCritical: boolean;
  emailEnabled: boolean;
  smsEnabled: boolean;
}

export interface NotificationSettings {
  isSmsAvailable: boolean;
  kinds: ChannelSettings[];
}

export type ChannelSettingsInputKind = typeof ChannelSettingsInputKind[keyof typeof ChannelSettingsInputKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChannelSettingsInputKind = {
  deadline_reminder: 'deadline_reminder',
  offer_expiring: 'offer_expiring',
  offer_update: 'offer_update',
  signature_update: 'signature_update',
  showing_request: 'showing_request',
  showing_update: 'showing_update',
  referral: 'referral',
  delivery_failure: 'delivery_failure',
  work_reassigned: 'work_reassigned',
} as const;

export interface ChannelSettingsInput {
  kind: ChannelSettingsInputKind;
  emailEnabled: boolean;
  smsEnabled: boolean;
}

export type OfferCreationInputBuyerAgreementId = string | null;

export type OfferCreationInputSourceOfferId = string | null;

export type OfferCreationInputId = string | null;

export type OfferCreationInputTransactionId = string | null;

/**
 * @maxLength 40
 */
export type OfferCreationInputMlsNumber = string | null;

export interface OfferCreationInput {
  buyerAgreementId?: OfferCreationInputBuyerAgreementId;
  sourceOfferId?: OfferCreationInputSourceOfferId;
  id?: OfferCreationInputId;
  transactionId?: OfferCreationInputTransactionId;
  /** @maxLength 40 */
  mlsNumber?: OfferCreationInputMlsNumber;
}

export type OfferPartyEntityType = typeof OfferPartyEntityType[keyof typeof OfferPartyEntityType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferPartyEntityType = {
  person: 'person',
  trust: 'trust',
  company: 'company',
} as const;

export type OfferPartySignerName = string | null;

export type OfferPartyEmail = string | null;

export type OfferPartyPhone = string | null;

export type OfferPartyMailingAddress = string | null;

export interface OfferParty {
  name: string;
  entityType: OfferPartyEntityType;
  signerName: OfferPartySignerName;
  email: OfferPartyEmail;
  phone: OfferPartyPhone;
  mailingAddress: OfferPartyMailingAddress;
}

export type OfferAgentName = string | null;

export type OfferAgentLicenseNumber = string | null;

export type OfferAgentEmail = string | null;

export type OfferAgentPhone = string | null;

export type OfferAgentBrokerageName = string | null;

export type OfferAgentBrokerageLicenseNumber = string | null;

export interface OfferAgent {
  name: OfferAgentName;
  licenseNumber: OfferAgentLicenseNumber;
  email: OfferAgentEmail;
  phone: OfferAgentPhone;
  brokerageName: OfferAgentBrokerageName;
  brokerageLicenseNumber: OfferAgentBrokerageLicenseNumber;
}

export type OfferPropertyAddress = string | null;

export type OfferPropertyCity = string | null;

/**
 * @maxLength 500
 */
export type OfferPropertyStateCode = string | null;

export type OfferPropertyPostalCode = string | null;

export type OfferPropertyCounty = string | null;

export type OfferPropertyParcelNumber = string | null;

/**
 * @maxLength 10000
 */
export type OfferPropertyLegalDescription = string | null;

export type OfferPropertyKind = 'single_family' | 'townhouse' | 'condominium' | 'multi_family' | 'land' | 'other' | null;

/**
 * @minimum 0
 * @maximum 9999
 */
export type OfferPropertyYearBuilt = number | null;

export type OfferPropertyHasHoa = boolean | null;

export type OfferPropertyHasWell = boolean | null;

export type OfferPropertyHasSeptic = boolean | null;

/**
 * @maxLength 10000
 */
export type OfferPropertyInclusions = string | null;

/**
 * @maxLength 10000
 */
export type OfferPropertyExclusions = string | null;

export interface OfferProperty {
  address: OfferPropertyAddress;
  city: OfferPropertyCity;
  /** @maxLength 500 */
  stateCode: OfferPropertyStateCode;
  postalCode: OfferPropertyPostalCode;
  county: OfferPropertyCounty;
  parcelNumber: OfferPropertyParcelNumber;
  /** @maxLength 10000 */
  legalDescription: OfferPropertyLegalDescription;
  kind: OfferPropertyKind;
  /**
   * @minimum 0
   * @maximum 9999
   */
  yearBuilt: OfferPropertyYearBuilt;
  hasHoa: OfferPropertyHasHoa;
  hasWell: OfferPropertyHasWell;
  hasSeptic: OfferPropertyHasSeptic;
  /** @maxLength 10000 */
  inclusions: OfferPropertyInclusions;
  /** @maxLength 10000 */
  exclusions: OfferPropertyExclusions;
}

export type ContingencyChoice = 'included' | 'waived' | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyDayCount = number | null;

export interface Contingency {
  choice: ContingencyChoice;
  /**
   * @minimum 0
   * @maximum 365
   */
  dayCount: ContingencyDayCount;
}

export interface Contingencies {
  inspection: Contingency;
  leadPaint: Contingency;
  appraisal: Contingency;
  financing: Contingency;
  title: Contingency;
  hoaReview: Contingency;
  insurance: Contingency;
  saleOfHome: Contingency;
}

export type OfferTermsTitleVesting = 'sole_owner' | 'joint_tenants' | 'tenants_in_common' | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsPriceCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsSellerConcessionCents = number | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type OfferTermsCompensationBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsCompensationCents = number | null;

export type OfferTermsCompensationPayer = typeof OfferTermsCompensationPayer[keyof typeof OfferTermsCompensationPayer];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferTermsCompensationPayer = {
  seller: 'seller',
  listing_broker: 'listing_broker',
  buyer: 'buyer',
} as const;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsEscalationIncrementCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsEscalationCapCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsEarnestCents = number | null;

export type OfferTermsEarnestHolder = string | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type OfferTermsEarnestDayCount = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsOptionFeeCents = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type OfferTermsOptionDayCount = number | null;

export type OfferTermsFinancing = 'cash' | 'conventional' | 'fha' | 'va' | 'other' | null;

export type OfferTermsOtherFinancing = 'usda' | 'seller_financing' | 'assumption' | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type OfferTermsDownPaymentBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsDownPaymentCents = number | null;

/**
 * @minimum 1
 * @maximum 50
 */
export type OfferTermsLoanTermYears = number | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type OfferTermsRateCapBasisPoints = number | null;

export type OfferTermsHomeToSellAddress = string | null;

export type OfferTermsCloseDate = string | null;

export type OfferTermsPossessionOn = string | null;

export type OfferTermsExpiresAt = string | null;

/**
 * @maxLength 10000
 */
export type OfferTermsAdditionalTerms = string | null;

export type OfferTermsFormAnswers = {[key: string]: string};

export interface OfferTerms {
  buyers: OfferParty[];
  sellers: OfferParty[];
  titleVesting: OfferTermsTitleVesting;
  buyerAgent: OfferAgent;
  listingAgent: OfferAgent;
  property: OfferProperty;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  priceCents: OfferTermsPriceCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  sellerConcessionCents: OfferTermsSellerConcessionCents;
  /**
   * @minimum 0
   * @maximum 10000
   */
  compensationBasisPoints: OfferTermsCompensationBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  compensationCents: OfferTermsCompensationCents;
  compensationPayer: OfferTermsCompensationPayer;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  escalationIncrementCents: OfferTermsEscalationIncrementCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  escalationCapCents: OfferTermsEscalationCapCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  earnestCents: OfferTermsEarnestCents;
  earnestHolder: OfferTermsEarnestHolder;
  /**
   * @minimum 0
   * @maximum 365
   */
  earnestDayCount: OfferTermsEarnestDayCount;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  optionFeeCents: OfferTermsOptionFeeCents;
  /**
   * @minimum 0
   * @maximum 365
   */
  optionDayCount: OfferTermsOptionDayCount;
  financing: OfferTermsFinancing;
  otherFinancing: OfferTermsOtherFinancing;
  /**
   * @minimum 0
   * @maximum 10000
   */
  downPaymentBasisPoints: OfferTermsDownPaymentBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  downPaymentCents: OfferTermsDownPaymentCents;
  /**
   * @minimum 1
   * @maximum 50
   */
  loanTermYears: OfferTermsLoanTermYears;
  /**
   * @minimum 0
   * @maximum 10000
   */
  rateCapBasisPoints: OfferTermsRateCapBasisPoints;
  contingencies: Contingencies;
  hasHomeToSell: boolean;
  homeToSellAddress: OfferTermsHomeToSellAddress;
  closeDate: OfferTermsCloseDate;
  possessionOn: OfferTermsPossessionOn;
  expiresAt: OfferTermsExpiresAt;
  /** @maxLength 10000 */
  additionalTerms: OfferTermsAdditionalTerms;
  formAnswers: OfferTermsFormAnswers;
}

export type OfferListingStatus = typeof OfferListingStatus[keyof typeof OfferListingStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferListingStatus = {
  active: 'active',
  active_under_contract: 'active_under_contract',
  coming_soon: 'coming_soon',
  pending: 'pending',
  closed: 'closed',
  hold: 'hold',
  withdrawn: 'withdrawn',
  expired: 'expired',
  canceled: 'canceled',
  unknown: 'unknown',
} as const;

export type OfferListingListPriceCents = number | null;

export type OfferListingDaysOnMarket = number | null;

export interface OfferListing {
  id: string;
  status: OfferListingStatus;
  listPriceCents: OfferListingListPriceCents;
  daysOnMarket: OfferListingDaysOnMarket;
  hasPhoto: boolean;
}

export type MatchedBuyerAgreementCompensationBasisPoints = number | null;

export type MatchedBuyerAgreementCompensationCents = number | null;

export interface MatchedBuyerAgreement {
  id: string;
  isSigned: boolean;
  compensationBasisPoints: MatchedBuyerAgreementCompensationBasisPoints;
  compensationCents: MatchedBuyerAgreementCompensationCents;
}

/**
 * @minimum 0
 * @maximum 10000
 */
export type OfferDefaultsCompensationBasisPoints = number | null;

export interface OfferDefaults {
  /**
   * @minimum 0
   * @maximum 10000
   */
  earnestBasisPoints: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  earnestDayCount: number;
  /** @maxLength 200 */
  earnestHolder: string;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  optionFeeCents: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  optionDayCount: number;
  /**
   * @minimum 0
   * @maximum 10000
   */
  downPaymentBasisPoints: number;
  /**
   * @minimum 0
   * @maximum 10000
   */
  compensationBasisPoints: OfferDefaultsCompensationBasisPoints;
  /**
   * @minimum 1
   * @maximum 365
   */
  inspectionDayCount: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  leadPaintDayCount: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  appraisalDayCount: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  financingDayCount: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  titleDayCount: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  hoaReviewDayCount: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  insuranceDayCount: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  saleOfHomeDayCount: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  closingDayCount: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  expiryDayCount: number;
  /**
   * @minimum 0
   * @maximum 23
   */
  expiryHour: number;
}

export interface OfferAmounts {
  priceCents: number;
  earnestCents: number;
  downPaymentCents: number;
  loanCents: number;
  cashAtClosingCents: number;
  compensationCents: number;
  sellerPaidCompensationCents: number;
}

export type PeriodEndNonBusinessDayLabel = string | null;

export interface PeriodEnd {
  dueOn: string;
  explanation: string;
  nonBusinessDayLabel: PeriodEndNonBusinessDayLabel;
}

export type FinancingOptionFinancing = typeof FinancingOptionFinancing[keyof typeof FinancingOptionFinancing];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FinancingOptionFinancing = {
  cash: 'cash',
  conventional: 'conventional',
  fha: 'fha',
  va: 'va',
  other: 'other',
} as const;

export interface FinancingOption {
  financing: FinancingOptionFinancing;
  label: string;
  downPaymentBasisPoints: number;
}

export type ApplicableContingencyKind = typeof ApplicableContingencyKind[keyof typeof ApplicableContingencyKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ApplicableContingencyKind = {
  inspection: 'inspection',
  lead_paint: 'lead_paint',
  appraisal: 'appraisal',
  financing: 'financing',
  title: 'title',
  hoa_review: 'hoa_review',
  insurance: 'insurance',
  sale_of_home: 'sale_of_home',
} as const;

export type ApplicableContingencyFixedPeriodText = string | null;

export type ApplicableContingencyPeriodEnd = PeriodEnd | null;

export interface ApplicableContingency {
  kind: ApplicableContingencyKind;
  field: string;
  label: string;
  isWaivable: boolean;
  fixedPeriodText: ApplicableContingencyFixedPeriodText;
  periodEnd: ApplicableContingencyPeriodEnd;
}

export type OfferDocumentRowSource = typeof OfferDocumentRowSource[keyof typeof OfferDocumentRowSource];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferDocumentRowSource = {
  mls: 'mls',
  rule: 'rule',
  agent: 'agent',
  built_in: 'built_in',
} as const;

export type OfferDocumentRowReadError = string | null;

export type OfferDocumentRowFileId = string | null;

export type OfferDocumentRowMimeType = string | null;

export type OfferDocumentRowPageCount = number | null;

export type OfferDocumentRowClauseText = string | null;

export interface OfferDocumentRow {
  id: string;
  source: OfferDocumentRowSource;
  title: string;
  reason: string;
  isRequired: boolean;
  isRemoved: boolean;
  isPendingUpload: boolean;
  lacksFile: boolean;
  readError: OfferDocumentRowReadError;
  fileId: OfferDocumentRowFileId;
  mimeType: OfferDocumentRowMimeType;
  pageCount: OfferDocumentRowPageCount;
  clauseText: OfferDocumentRowClauseText;
}

export type FindingSeverity = typeof FindingSeverity[keyof typeof FindingSeverity];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FindingSeverity = {
  error: 'error',
  warning: 'warning',
} as const;

export type FindingStep = typeof FindingStep[keyof typeof FindingStep];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FindingStep = {
  property: 'property',
  buyers: 'buyers',
  price: 'price',
  earnest: 'earnest',
  financing: 'financing',
  contingencies: 'contingencies',
  dates: 'dates',
  documents: 'documents',
} as const;

export type FindingSource = string | null;

export interface Finding {
  severity: FindingSeverity;
  code: string;
  step: FindingStep;
  field: string;
  message: string;
  source: FindingSource;
}

export type OfferDraftStatus = typeof OfferDraftStatus[keyof typeof OfferDraftStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferDraftStatus = {
  draft: 'draft',
  generated: 'generated',
  sent: 'sent',
  countered: 'countered',
  accepted: 'accepted',
  rejected: 'rejected',
  withdrawn: 'withdrawn',
  expired: 'expired',
  terminated: 'terminated',
} as const;

export type OfferDraftTransactionId = string | null;

export type OfferDraftMlsNumber = string | null;

export type OfferDraftMlsCheckStatus = typeof OfferDraftMlsCheckStatus[keyof typeof OfferDraftMlsCheckStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferDraftMlsCheckStatus = {
  checked: 'checked',
  no_mls_number: 'no_mls_number',
  not_found: 'not_found',
  not_connected: 'not_connected',
  unavailable: 'unavailable',
} as const;

export type OfferDraftListing = OfferListing | null;

export type OfferDraftBuyerAgreement = MatchedBuyerAgreement | null;

export type OfferDraftSuggestedEarnestCents = number | null;

export type OfferDraftEarnestPeriodEnd = PeriodEnd | null;

export type OfferDraftOptionPeriodEnd = PeriodEnd | null;

export type OfferDraftFinancingLabel = string | null;

export type OfferDraftClosingDayLabel = string | null;

export type OfferDraftSummaryReason = string | null;

export interface OfferDraft {
  id: string;
  status: OfferDraftStatus;
  transactionId: OfferDraftTransactionId;
  draftRevision: number;
  nextVersionNumber: number;
  timezone: string;
  terms: OfferTerms;
  mlsNumber: OfferDraftMlsNumber;
  mlsCheckStatus: OfferDraftMlsCheckStatus;
  listing: OfferDraftListing;
  buyerAgreement: OfferDraftBuyerAgreement;
  defaults: OfferDefaults;
  amounts: OfferAmounts;
  suggestedEarnestCents: OfferDraftSuggestedEarnestCents;
  earnestPeriodEnd: OfferDraftEarnestPeriodEnd;
  optionPeriodEnd: OfferDraftOptionPeriodEnd;
  hasOptionPeriod: boolean;
  allowsEscalation: boolean;
  financingOptions: FinancingOption[];
  financingLabel: OfferDraftFinancingLabel;
  contingencies: ApplicableContingency[];
  closingDayLabel: OfferDraftClosingDayLabel;
  documents: OfferDocumentRow[];
  findings: Finding[];
  passedCheckLabels: string[];
  summaryReason: OfferDraftSummaryReason;
  formQuestionnaire: FormQuestionnaire;
  updatedAt: string;
}

export type BuyerSuggestionBuyerAgreementId = string | null;

export type BuyerSuggestionSourceOfferId = string | null;

export interface BuyerSuggestion {
  names: string[];
  description: string;
  buyerAgreementId: BuyerSuggestionBuyerAgreementId;
  sourceOfferId: BuyerSuggestionSourceOfferId;
}

export interface BuyerSuggestionList {
  items: BuyerSuggestion[];
}

export type OfferPartyInputEntityType = typeof OfferPartyInputEntityType[keyof typeof OfferPartyInputEntityType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferPartyInputEntityType = {
  person: 'person',
  trust: 'trust',
  company: 'company',
} as const;

/**
 * @maxLength 500
 */
export type OfferPartyInputSignerName = string | null;

/**
 * @maxLength 500
 */
export type OfferPartyInputEmail = string | null;

/**
 * @maxLength 500
 */
export type OfferPartyInputPhone = string | null;

/**
 * @maxLength 500
 */
export type OfferPartyInputMailingAddress = string | null;

export interface OfferPartyInput {
  /** @maxLength 500 */
  name?: string;
  entityType?: OfferPartyInputEntityType;
  /** @maxLength 500 */
  signerName?: OfferPartyInputSignerName;
  /** @maxLength 500 */
  email?: OfferPartyInputEmail;
  /** @maxLength 500 */
  phone?: OfferPartyInputPhone;
  /** @maxLength 500 */
  mailingAddress?: OfferPartyInputMailingAddress;
}

/**
 * @maxLength 500
 */
export type OfferAgentInputName = string | null;

/**
 * @maxLength 500
 */
export type OfferAgentInputLicenseNumber = string | null;

/**
 * @maxLength 500
 */
export type OfferAgentInputEmail = string | null;

/**
 * @maxLength 500
 */
export type OfferAgentInputPhone = string | null;

/**
 * @maxLength 500
 */
export type OfferAgentInputBrokerageName = string | null;

/**
 * @maxLength 500
 */
export type OfferAgentInputBrokerageLicenseNumber = string | null;

export interface OfferAgentInput {
  /** @maxLength 500 */
  name?: OfferAgentInputName;
  /** @maxLength 500 */
  licenseNumber?: OfferAgentInputLicenseNumber;
  /** @maxLength 500 */
  email?: OfferAgentInputEmail;
  /** @maxLength 500 */
  phone?: OfferAgentInputPhone;
  /** @maxLength 500 */
  brokerageName?: OfferAgentInputBrokerageName;
  /** @maxLength 500 */
  brokerageLicenseNumber?: OfferAgentInputBrokerageLicenseNumber;
}

/**
 * @maxLength 500
 */
export type OfferPropertyInputAddress = string | null;

/**
 * @maxLength 500
 */
export type OfferPropertyInputCity = string | null;

/**
 * @maxLength 500
 */
export type OfferPropertyInputStateCode = string | null;

/**
 * @maxLength 500
 */
export type OfferPropertyInputPostalCode = string | null;

/**
 * @maxLength 500
 */
export type OfferPropertyInputCounty = string | null;

/**
 * @maxLength 500
 */
export type OfferPropertyInputParcelNumber = string | null;

/**
 * @maxLength 10000
 */
export type OfferPropertyInputLegalDescription = string | null;

export type OfferPropertyInputKind = 'single_family' | 'townhouse' | 'condominium' | 'multi_family' | 'land' | 'other' | null;

/**
 * @minimum 0
 * @maximum 9999
 */
export type OfferPropertyInputYearBuilt = number | null;

export type OfferPropertyInputHasHoa = boolean | null;

export type OfferPropertyInputHasWell = boolean | null;

export type OfferPropertyInputHasSeptic = boolean | null;

/**
 * @maxLength 10000
 */
export type OfferPropertyInputInclusions = string | null;

/**
 * @maxLength 10000
 */
export type OfferPropertyInputExclusions = string | null;

export interface OfferPropertyInput {
  /** @maxLength 500 */
  address?: OfferPropertyInputAddress;
  /** @maxLength 500 */
  city?: OfferPropertyInputCity;
  /** @maxLength 500 */
  stateCode?: OfferPropertyInputStateCode;
  /** @maxLength 500 */
  postalCode?: OfferPropertyInputPostalCode;
  /** @maxLength 500 */
  county?: OfferPropertyInputCounty;
  /** @maxLength 500 */
  parcelNumber?: OfferPropertyInputParcelNumber;
  /** @maxLength 10000 */
  legalDescription?: OfferPropertyInputLegalDescription;
  kind?: OfferPropertyInputKind;
  /**
   * @minimum 0
   * @maximum 9999
   */
  yearBuilt?: OfferPropertyInputYearBuilt;
  hasHoa?: OfferPropertyInputHasHoa;
  hasWell?: OfferPropertyInputHasWell;
  hasSeptic?: OfferPropertyInputHasSeptic;
  /** @maxLength 10000 */
  inclusions?: OfferPropertyInputInclusions;
  /** @maxLength 10000 */
  exclusions?: OfferPropertyInputExclusions;
}

export type ContingencyInputChoice = 'included' | 'waived' | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type ContingencyInputDayCount = number | null;

export interface ContingencyInput {
  choice?: ContingencyInputChoice;
  /**
   * @minimum 0
   * @maximum 365
   */
  dayCount?: ContingencyInputDayCount;
}

export interface ContingenciesInput {
  inspection?: ContingencyInput;
  leadPaint?: ContingencyInput;
  appraisal?: ContingencyInput;
  financing?: ContingencyInput;
  title?: ContingencyInput;
  hoaReview?: ContingencyInput;
  insurance?: ContingencyInput;
  saleOfHome?: ContingencyInput;
}

export type OfferTermsInputTitleVesting = 'sole_owner' | 'joint_tenants' | 'tenants_in_common' | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsInputPriceCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsInputSellerConcessionCents = number | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type OfferTermsInputCompensationBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsInputCompensationCents = number | null;

export type OfferTermsInputCompensationPayer = typeof OfferTermsInputCompensationPayer[keyof typeof OfferTermsInputCompensationPayer];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferTermsInputCompensationPayer = {
  seller: 'seller',
  listing_broker: 'listing_broker',
  buyer: 'buyer',
} as const;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsInputEscalationIncrementCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsInputEscalationCapCents = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsInputEarnestCents = number | null;

/**
 * @maxLength 500
 */
export type OfferTermsInputEarnestHolder = string | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type OfferTermsInputEarnestDayCount = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsInputOptionFeeCents = number | null;

/**
 * @minimum 0
 * @maximum 365
 */
export type OfferTermsInputOptionDayCount = number | null;

export type OfferTermsInputFinancing = 'cash' | 'conventional' | 'fha' | 'va' | 'other' | null;

export type OfferTermsInputOtherFinancing = 'usda' | 'seller_financing' | 'assumption' | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type OfferTermsInputDownPaymentBasisPoints = number | null;

/**
 * @minimum 0
 * @maximum 100000000000
 */
export type OfferTermsInputDownPaymentCents = number | null;

/**
 * @minimum 1
 * @maximum 50
 */
export type OfferTermsInputLoanTermYears = number | null;

/**
 * @minimum 0
 * @maximum 10000
 */
export type OfferTermsInputRateCapBasisPoints = number | null;

/**
 * @maxLength 500
 */
export type OfferTermsInputHomeToSellAddress = string | null;

export type OfferTermsInputCloseDate = string | null;

export type OfferTermsInputPossessionOn = string | null;

export type OfferTermsInputExpiresAt = string | null;

/**
 * @maxLength 10000
 */
export type OfferTermsInputAdditionalTerms = string | null;

export type OfferTermsInputFormAnswers = {[key: string]: string};

export interface OfferTermsInput {
  buyers?: OfferPartyInput[];
  sellers?: OfferPartyInput[];
  titleVesting?: OfferTermsInputTitleVesting;
  buyerAgent?: OfferAgentInput;
  listingAgent?: OfferAgentInput;
  property?: OfferPropertyInput;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  priceCents?: OfferTermsInputPriceCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  sellerConcessionCents?: OfferTermsInputSellerConcessionCents;
  /**
   * @minimum 0
   * @maximum 10000
   */
  compensationBasisPoints?: OfferTermsInputCompensationBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  compensationCents?: OfferTermsInputCompensationCents;
  compensationPayer?: OfferTermsInputCompensationPayer;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  escalationIncrementCents?: OfferTermsInputEscalationIncrementCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  escalationCapCents?: OfferTermsInputEscalationCapCents;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  earnestCents?: OfferTermsInputEarnestCents;
  /** @maxLength 500 */
  earnestHolder?: OfferTermsInputEarnestHolder;
  /**
   * @minimum 0
   * @maximum 365
   */
  earnestDayCount?: OfferTermsInputEarnestDayCount;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  optionFeeCents?: OfferTermsInputOptionFeeCents;
  /**
   * @minimum 0
   * @maximum 365
   */
  optionDayCount?: OfferTermsInputOptionDayCount;
  financing?: OfferTermsInputFinancing;
  otherFinancing?: OfferTermsInputOtherFinancing;
  /**
   * @minimum 0
   * @maximum 10000
   */
  downPaymentBasisPoints?: OfferTermsInputDownPaymentBasisPoints;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  downPaymentCents?: OfferTermsInputDownPaymentCents;
  /**
   * @minimum 1
   * @maximum 50
   */
  loanTermYears?: OfferTermsInputLoanTermYears;
  /**
   * @minimum 0
   * @maximum 10000
   */
  rateCapBasisPoints?: OfferTermsInputRateCapBasisPoints;
  contingencies?: ContingenciesInput;
  hasHomeToSell?: boolean;
  /** @maxLength 500 */
  homeToSellAddress?: OfferTermsInputHomeToSellAddress;
  closeDate?: OfferTermsInputCloseDate;
  possessionOn?: OfferTermsInputPossessionOn;
  expiresAt?: OfferTermsInputExpiresAt;
  /** @maxLength 10000 */
  additionalTerms?: OfferTermsInputAdditionalTerms;
  formAnswers?: OfferTermsInputFormAnswers;
}

export interface OfferDraftInput {
  terms: OfferTermsInput;
  draftRevision: number;
}

/**
 * @maxLength 40
 */
export type MlsCheckInputMlsNumber = string | null;

export interface MlsCheckInput {
  /** @maxLength 40 */
  mlsNumber?: MlsCheckInputMlsNumber;
}

export type BuyerSourceInputBuyerAgreementId = string | null;

export type BuyerSourceInputSourceOfferId = string | null;

export interface BuyerSourceInput {
  buyerAgreementId?: BuyerSourceInputBuyerAgreementId;
  sourceOfferId?: BuyerSourceInputSourceOfferId;
}

export type GenerationInputId = string | null;

export interface GenerationInput {
  id?: GenerationInputId;
  acknowledgedWarningCodes?: string[];
}

export type OfferVersionDetailAuthorSide = typeof OfferVersionDetailAuthorSide[keyof typeof OfferVersionDetailAuthorSide];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferVersionDetailAuthorSide = {
  buyer: 'buyer',
  seller: 'seller',
} as const;

export type OfferVersionDetailPacketStatus = typeof OfferVersionDetailPacketStatus[keyof typeof OfferVersionDetailPacketStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferVersionDetailPacketStatus = {
  pending: 'pending',
  ready: 'ready',
  failed: 'failed',
} as const;

export type OfferVersionDetailFailureMessage = string | null;

export type OfferVersionDetailFileId = string | null;

export type OfferVersionDetailMimeType = string | null;

export type OfferVersionDetailPageCount = number | null;

export type OfferVersionDetailExchangedAt = string | null;

export type OfferVersionDetailRecipientEmail = string | null;

export type OfferVersionDetailDeliveryStatus = 'queued' | 'sending' | 'sent' | 'failed' | 'cancelled' | null;

export interface OfferVersionDetail {
  id: string;
  offerId: string;
  number: number;
  title: string;
  authorSide: OfferVersionDetailAuthorSide;
  createdAt: string;
  terms: OfferTerms;
  negotiableContingencies: TermLine[];
  changes: TermChange[];
  acknowledgedWarnings: string[];
  packetStatus: OfferVersionDetailPacketStatus;
  failureMessage: OfferVersionDetailFailureMessage;
  isSummary: boolean;
  fileId: OfferVersionDetailFileId;
  mimeType: OfferVersionDetailMimeType;
  pageCount: OfferVersionDetailPageCount;
  isSigned: boolean;
  hasExecutedCopy: boolean;
  isAttached: boolean;
  exchangedAt: OfferVersionDetailExchangedAt;
  recipientEmail: OfferVersionDetailRecipientEmail;
  deliveryStatus: OfferVersionDetailDeliveryStatus;
}

export type GenerationResultVersion = OfferVersionDetail | null;

export interface GenerationResult {
  version: GenerationResultVersion;
  draft: OfferDraft;
}

export type OfferDocumentChoiceInputIsRemoved = boolean | null;

export type OfferDocumentChoiceInputIsPendingUpload = boolean | null;

export interface OfferDocumentChoiceInput {
  isRemoved?: OfferDocumentChoiceInputIsRemoved;
  isPendingUpload?: OfferDocumentChoiceInputIsPendingUpload;
}

export type OfferSummaryPageNextCursor = string | null;

export interface OfferSummaryPage {
  items: OfferSummary[];
  nextCursor: OfferSummaryPageNextCursor;
}

export interface OfferCounts {
  drafts: number;
  awaitingAnswer: number;
  accepted: number;
  ended: number;
}

export type OfferDetailStatus = typeof OfferDetailStatus[keyof typeof OfferDetailStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferDetailStatus = {
  draft: 'draft',
  generated: 'generated',
  sent: 'sent',
  countered: 'countered',
  accepted: 'accepted',
  rejected: 'rejected',
  withdrawn: 'withdrawn',
  expired: 'expired',
  terminated: 'terminated',
} as const;

export type OfferDetailTurn = 'buyer' | 'seller' | null;

export type OfferDetailTransactionId = string | null;

export type OfferDetailAddress = string | null;

export type OfferDetailCity = string | null;

export type OfferDetailMlsNumber = string | null;

export type OfferDetailListingId = string | null;

export type OfferDetailPriceCents = number | null;

export type OfferDetailEarnestCents = number | null;

export type OfferDetailFinancing = 'cash' | 'conventional' | 'fha' | 'va' | 'other' | null;

export type OfferDetailContingenciesItem = typeof OfferDetailContingenciesItem[keyof typeof OfferDetailContingenciesItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferDetailContingenciesItem = {
  inspection: 'inspection',
  lead_paint: 'lead_paint',
  appraisal: 'appraisal',
  financing: 'financing',
  title: 'title',
  hoa_review: 'hoa_review',
  insurance: 'insurance',
  sale_of_home: 'sale_of_home',
} as const;

export type OfferDetailCloseDate = string | null;

export type OfferDetailExpiresAt = string | null;

export type OfferDetailCounterPriceCents = number | null;

export type OfferDetailAcceptedOn = string | null;

export type OfferDetailCurrentVersionId = string | null;

export type OfferDetailOpenCounterId = string | null;

export type OfferDetailSendableVersionId = string | null;

export type OfferDetailListingAgentName = string | null;

export type OfferDetailListingAgentEmail = string | null;

export interface OfferDetail {
  id: string;
  status: OfferDetailStatus;
  turn: OfferDetailTurn;
  ownerId: string;
  ownerName: string;
  transactionId: OfferDetailTransactionId;
  timezone: string;
  address: OfferDetailAddress;
  city: OfferDetailCity;
  mlsNumber: OfferDetailMlsNumber;
  listingId: OfferDetailListingId;
  hasPhoto: boolean;
  buyers: string[];
  priceCents: OfferDetailPriceCents;
  earnestCents: OfferDetailEarnestCents;
  financing: OfferDetailFinancing;
  contingencies: OfferDetailContingenciesItem[];
  closeDate: OfferDetailCloseDate;
  expiresAt: OfferDetailExpiresAt;
  counterPriceCents: OfferDetailCounterPriceCents;
  acceptedOn: OfferDetailAcceptedOn;
  updatedAt: string;
  currentTermLines: TermLine[];
  currentVersionId: OfferDetailCurrentVersionId;
  openCounterId: OfferDetailOpenCounterId;
  counterWarnings: Finding[];
  sendableVersionId: OfferDetailSendableVersionId;
  acceptableVersionIds: string[];
  versions: OfferVersionDetail[];
  draftChanges: TermChange[];
  isEditable: boolean;
  isDeletable: boolean;
  listingAgentName: OfferDetailListingAgentName;
  listingAgentEmail: OfferDetailListingAgentEmail;
  canCancelTransaction: boolean;
  otherOpenOffers: OfferSummary[];
}

export type CounterInputId = string | null;

export type CounterInputAnsweredVersionId = string | null;

export interface CounterInput {
  id?: CounterInputId;
  terms: OfferTermsInput;
  answeredVersionId?: CounterInputAnsweredVersionId;
}

export type OfferOutcomeInputOutcome = typeof OfferOutcomeInputOutcome[keyof typeof OfferOutcomeInputOutcome];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferOutcomeInputOutcome = {
  rejected: 'rejected',
  withdrawn: 'withdrawn',
} as const;

export interface OfferOutcomeInput {
  outcome: OfferOutcomeInputOutcome;
}

export interface OfferEmailInput {
  /** @maxLength 254 */
  recipientEmail: string;
  /** @maxLength 10000 */
  coverNote?: string;
}

export interface OfferAcceptanceInput {
  acceptedOn: string;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  finalPriceCents: number;
  acknowledgedWarningCodes?: string[];
}

export interface OfferAcceptancePreview {
  timeline: TimelinePreview;
  warnings: Finding[];
}

/**
 * @minimum 0
 * @maximum 10000
 */
export type OfferDefaultsInputCompensationBasisPoints = number | null;

export interface OfferDefaultsInput {
  /**
   * @minimum 0
   * @maximum 10000
   */
  earnestBasisPoints?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  earnestDayCount?: number;
  /** @maxLength 200 */
  earnestHolder?: string;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  optionFeeCents?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  optionDayCount?: number;
  /**
   * @minimum 0
   * @maximum 10000
   */
  downPaymentBasisPoints?: number;
  /**
   * @minimum 0
   * @maximum 10000
   */
  compensationBasisPoints?: OfferDefaultsInputCompensationBasisPoints;
  /**
   * @minimum 1
   * @maximum 365
   */
  inspectionDayCount?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  leadPaintDayCount?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  appraisalDayCount?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  financingDayCount?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  titleDayCount?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  hoaReviewDayCount?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  insuranceDayCount?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  saleOfHomeDayCount?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  closingDayCount?: number;
  /**
   * @minimum 1
   * @maximum 365
   */
  expiryDayCount?: number;
  /**
   * @minimum 0
   * @maximum 23
   */
  expiryHour?: number;
}

export type PurchaseAgreementStatusApprovedAt = string | null;

export type PurchaseAgreementStatusApprovedByName = string | null;

export interface PurchaseAgreementStatus {
  wordingVersion: number;
  pageCount: number;
  approvedAt: PurchaseAgreementStatusApprovedAt;
  approvedByName: PurchaseAgreementStatusApprovedByName;
}

export type ResourceIconKey = typeof ResourceIconKey[keyof typeof ResourceIconKey];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ResourceIconKey = {
  link: 'link',
  home: 'home',
  map: 'map',
  key: 'key',
  calculator: 'calculator',
  education: 'education',
  marketing: 'marketing',
  legal: 'legal',
} as const;

export interface Resource {
  id: string;
  title: string;
  url: string;
  iconKey: ResourceIconKey;
  sortOrder: number;
}

export type ResourcePageNextCursor = string | null;

export interface ResourcePage {
  items: Resource[];
  nextCursor: ResourcePageNextCursor;
}

export type ResourceInputIconKey = typeof ResourceInputIconKey[keyof typeof ResourceInputIconKey];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ResourceInputIconKey = {
  link: 'link',
  home: 'home',
  map: 'map',
  key: 'key',
  calculator: 'calculator',
  education: 'education',
  marketing: 'marketing',
  legal: 'legal',
} as const;

export interface ResourceInput {
  /** @maxLength 200 */
  title: string;
  /** @maxLength 2000 */
  url: string;
  iconKey?: ResourceInputIconKey;
}

export interface ResourceOrderInput {
  resourceIds: string[];
}

export type RosterMemberRole = typeof RosterMemberRole[keyof typeof RosterMemberRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RosterMemberRole = {
  agent: 'agent',
  staff: 'staff',
  admin: 'admin',
} as const;

export type RosterMemberPhone = string | null;

export type RosterMemberLicenseNumber = string | null;

export type RosterMemberPhotoFileId = string | null;

export interface RosterMember {
  id: string;
  name: string;
  role: RosterMemberRole;
  officeName: string;
  email: string;
  phone: RosterMemberPhone;
  specialties: string[];
  licenseNumber: RosterMemberLicenseNumber;
  photoFileId: RosterMemberPhotoFileId;
}

export type RosterMemberPageNextCursor = string | null;

export interface RosterMemberPage {
  items: RosterMember[];
  nextCursor: RosterMemberPageNextCursor;
}

/**
 * @maxLength 500
 */
export type RosterSearchInputCursor = string | null;

export type RosterSearchInputOfficeId = string | null;

export interface RosterSearchInput {
  /** @maxLength 500 */
  cursor?: RosterSearchInputCursor;
  officeId?: RosterSearchInputOfficeId;
  /** @maxLength 500 */
  search: string;
}

export interface RosterSummary {
  memberCount: number;
}

export type RosterProfileRole = typeof RosterProfileRole[keyof typeof RosterProfileRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RosterProfileRole = {
  agent: 'agent',
  staff: 'staff',
  admin: 'admin',
} as const;

export type RosterProfilePhone = string | null;

export type RosterProfileLicenseNumber = string | null;

export type RosterProfilePhotoFileId = string | null;

export type RosterProfileEmergencyContact = EmergencyContact | null;

export interface RosterProfile {
  id: string;
  name: string;
  role: RosterProfileRole;
  officeName: string;
  email: string;
  phone: RosterProfilePhone;
  specialties: string[];
  licenseNumber: RosterProfileLicenseNumber;
  photoFileId: RosterProfilePhotoFileId;
  emergencyContact: RosterProfileEmergencyContact;
}

/**
 * @maxLength 500
 */
export type ReferralInputClientPhone = string | null;

/**
 * @maxLength 254
 */
export type ReferralInputClientEmail = string | null;

/**
 * @maxLength 1000
 */
export type ReferralInputNote = string | null;

export interface ReferralInput {
  /** @maxLength 200 */
  clientName: string;
  /** @maxLength 500 */
  clientPhone?: ReferralInputClientPhone;
  /** @maxLength 254 */
  clientEmail?: ReferralInputClientEmail;
  /** @maxLength 1000 */
  note?: ReferralInputNote;
}

export type ReferralClientPhone = string | null;

export type ReferralClientEmail = string | null;

export type ReferralNote = string | null;

export interface Referral {
  id: string;
  createdAt: string;
  sender: UserSummary;
  recipient: UserSummary;
  clientName: string;
  clientPhone: ReferralClientPhone;
  clientEmail: ReferralClientEmail;
  note: ReferralNote;
}

export type ReferralPageNextCursor = string | null;

export interface ReferralPage {
  items: Referral[];
  nextCursor: ReferralPageNextCursor;
}

export interface ShowingOverview {
  isPaused: boolean;
  activeShowings: Showing[];
}

export type ShowingPageNextCursor = string | null;

export interface ShowingPage {
  items: Showing[];
  nextCursor: ShowingPageNextCursor;
}

export interface ShowingPauseInput {
  isPaused: boolean;
}

export type ShowingFeeRole = typeof ShowingFeeRole[keyof typeof ShowingFeeRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ShowingFeeRole = {
  requester: 'requester',
  assignee: 'assignee',
  invitee: 'invitee',
} as const;

export interface ShowingFee {
  showingRequestId: string;
  role: ShowingFeeRole;
  address: string;
  windowStart: string;
  timezone: string;
  colleagueName: string;
  feeCents: number;
}

export interface ShowingFeeStatement {
  earnedCents: number;
  owedCents: number;
  fees: ShowingFee[];
}

export type ShowingRequestInputTransactionId = string | null;

/**
 * @maxLength 200
 */
export type ShowingRequestInputAddress = string | null;

/**
 * @maxLength 500
 */
export type ShowingRequestInputNotes = string | null;

/**
 * @maxLength 500
 */
export type ShowingRequestInputClientPhone = string | null;

/**
 * @maxLength 500
 */
export type ShowingRequestInputAccessNotes = string | null;

export interface ShowingRequestInput {
  transactionId?: ShowingRequestInputTransactionId;
  /** @maxLength 200 */
  address?: ShowingRequestInputAddress;
  windowStart: string;
  windowEnd: string;
  /** @maxLength 500 */
  notes?: ShowingRequestInputNotes;
  /** @maxLength 200 */
  clientName: string;
  /** @maxLength 500 */
  clientPhone?: ShowingRequestInputClientPhone;
  /** @maxLength 500 */
  accessNotes?: ShowingRequestInputAccessNotes;
  /**
   * @minimum 0
   * @maximum 100000000000
   */
  expectedFeeCents: number;
}

export type ShowingCompletionInputClientInterest = 'high' | 'medium' | 'low' | null;

export interface ShowingCompletionInput {
  /**
   * @minLength 1
   * @maxLength 10000
   */
  feedback: string;
  clientInterest?: ShowingCompletionInputClientInterest;
}

export interface MarkPointInput {
  /**
   * @minimum -10000
   * @maximum 10000
   */
  x: number;
  /**
   * @minimum -10000
   * @maximum 10000
   */
  y: number;
}

/**
 * @maxLength 200
 */
export type MarkInputText = string | null;

export interface MarkInput {
  /** @maxLength 200 */
  text?: MarkInputText;
  strokes?: MarkPointInput[][];
}

export type SignatureInputSignature = MarkInput | null;

export type SignatureInputInitials = MarkInput | null;

export interface SignatureInput {
  hasConsented: boolean;
  signature?: SignatureInputSignature;
  initials?: SignatureInputInitials;
}

/**
 * @maxLength 500
 */
export type DeclineSigningInputReason = string | null;

export interface DeclineSigningInput {
  /** @maxLength 500 */
  reason?: DeclineSigningInputReason;
}

export type SubjectSignerRole = typeof SubjectSignerRole[keyof typeof SubjectSignerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SubjectSignerRole = {
  buyer: 'buyer',
  seller: 'seller',
  agent: 'agent',
  other: 'other',
} as const;

export type SubjectSignerEmail = string | null;

export interface SubjectSigner {
  role: SubjectSignerRole;
  index: number;
  name: string;
  email: SubjectSignerEmail;
  isRequired: boolean;
}

export type SignerPositionKind = typeof SignerPositionKind[keyof typeof SignerPositionKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerPositionKind = {
  signature: 'signature',
  initials: 'initials',
  date: 'date',
} as const;

export type SignerPositionSignerRole = typeof SignerPositionSignerRole[keyof typeof SignerPositionSignerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerPositionSignerRole = {
  buyer: 'buyer',
  seller: 'seller',
  agent: 'agent',
  other: 'other',
} as const;

export interface SignerPosition {
  kind: SignerPositionKind;
  signerRole: SignerPositionSignerRole;
  /** @minimum 0 */
  signerIndex: number;
  /** @minimum 1 */
  pageNumber: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  left: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  top: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  width: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  height: number;
}

export type SignatureSubjectFile = StoredFile | null;

export type SignatureSubjectUnavailableReason = string | null;

export type SignatureSubjectUploadOnlyReason = string | null;

export interface SignatureSubject {
  title: string;
  file: SignatureSubjectFile;
  signers: SubjectSigner[];
  positions: SignerPosition[];
  unavailableReason: SignatureSubjectUnavailableReason;
  uploadOnlyReason: SignatureSubjectUploadOnlyReason;
}

export type SignerRole = typeof SignerRole[keyof typeof SignerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerRole = {
  buyer: 'buyer',
  seller: 'seller',
  agent: 'agent',
  other: 'other',
} as const;

export type SignerEmail = string | null;

export type SignerMethod = typeof SignerMethod[keyof typeof SignerMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerMethod = {
  in_person: 'in_person',
  link: 'link',
} as const;

export type SignerStatus = typeof SignerStatus[keyof typeof SignerStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerStatus = {
  pending: 'pending',
  signed: 'signed',
  declined: 'declined',
} as const;

export type SignerLinkSentAt = string | null;

export type SignerViewedAt = string | null;

export type SignerAnsweredAt = string | null;

export type SignerDeclineReason = string | null;

export interface Signer {
  id: string;
  role: SignerRole;
  name: string;
  email: SignerEmail;
  method: SignerMethod;
  status: SignerStatus;
  positions: SignerPosition[];
  linkSentAt: SignerLinkSentAt;
  isLinkExpired: boolean;
  viewedAt: SignerViewedAt;
  answeredAt: SignerAnsweredAt;
  declineReason: SignerDeclineReason;
}

export type SignatureRequestSubjectType = typeof SignatureRequestSubjectType[keyof typeof SignatureRequestSubjectType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignatureRequestSubjectType = {
  document: 'document',
  offer: 'offer',
  buyer_agreement: 'buyer_agreement',
  amendment: 'amendment',
} as const;

export type SignatureRequestStatus = typeof SignatureRequestStatus[keyof typeof SignatureRequestStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignatureRequestStatus = {
  open: 'open',
  finalizing: 'finalizing',
  completed: 'completed',
  declined: 'declined',
  voided: 'voided',
} as const;

export type SignatureRequestCompletedAt = string | null;

export interface SignatureRequest {
  id: string;
  subjectType: SignatureRequestSubjectType;
  subjectId: string;
  title: string;
  timezone: string;
  status: SignatureRequestStatus;
  file: StoredFile;
  isSignedElsewhere: boolean;
  signers: Signer[];
  consentStatement: string;
  consentDetails: string;
  completedAt: SignatureRequestCompletedAt;
}

export type SigningStateLatestRequest = SignatureRequest | null;

export interface SigningState {
  subject: SignatureSubject;
  latestRequest: SigningStateLatestRequest;
}

export interface SignatureRequestList {
  items: SignatureRequest[];
}

export type SignerInputRole = typeof SignerInputRole[keyof typeof SignerInputRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerInputRole = {
  buyer: 'buyer',
  seller: 'seller',
  agent: 'agent',
  other: 'other',
} as const;

/**
 * @maxLength 254
 */
export type SignerInputEmail = string | null;

export type SignerInputMethod = typeof SignerInputMethod[keyof typeof SignerInputMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerInputMethod = {
  in_person: 'in_person',
  link: 'link',
} as const;

export interface SignerInput {
  role: SignerInputRole;
  index: number;
  /** @maxLength 500 */
  name: string;
  /** @maxLength 254 */
  email?: SignerInputEmail;
  method: SignerInputMethod;
}

export type SignerPositionInputKind = typeof SignerPositionInputKind[keyof typeof SignerPositionInputKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerPositionInputKind = {
  signature: 'signature',
  initials: 'initials',
  date: 'date',
} as const;

export type SignerPositionInputSignerRole = typeof SignerPositionInputSignerRole[keyof typeof SignerPositionInputSignerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerPositionInputSignerRole = {
  buyer: 'buyer',
  seller: 'seller',
  agent: 'agent',
  other: 'other',
} as const;

export interface SignerPositionInput {
  kind: SignerPositionInputKind;
  signerRole: SignerPositionInputSignerRole;
  /** @minimum 0 */
  signerIndex: number;
  /** @minimum 1 */
  pageNumber: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  left: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  top: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  width: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  height: number;
}

export type SignatureRequestInputSubjectType = typeof SignatureRequestInputSubjectType[keyof typeof SignatureRequestInputSubjectType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignatureRequestInputSubjectType = {
  document: 'document',
  offer: 'offer',
  buyer_agreement: 'buyer_agreement',
  amendment: 'amendment',
} as const;

/**
 * @maxLength 500
 */
export type SignatureRequestInputMessage = string | null;

export interface SignatureRequestInput {
  subjectType: SignatureRequestInputSubjectType;
  subjectId: string;
  fileId: string;
  /**
   * @minItems 1
   * @maxItems 20
   */
  signers: SignerInput[];
  /** @maxItems 2000 */
  addedPositions?: SignerPositionInput[];
  /** @maxLength 500 */
  message?: SignatureRequestInputMessage;
}

export interface SigningLinkInput {
  /** @maxLength 254 */
  email: string;
}

export interface SsoStartInput {
  /** @maxLength 500 */
  redirectUri: string;
  /** @maxLength 500 */
  codeChallenge: string;
  forceLogin?: boolean;
  /** @maxLength 254 */
  email: string;
}

export interface SsoRedirect {
  authorizationUrl: string;
}

/**
 * @maxLength 500
 */
export type SsoExchangeInputDeviceName = string | null;

export interface SsoExchangeInput {
  /** @maxLength 500 */
  code: string;
  /** @maxLength 500 */
  codeVerifier: string;
  /** @maxLength 500 */
  deviceName?: SsoExchangeInputDeviceName;
}

export type SsoConnectionProtocol = typeof SsoConnectionProtocol[keyof typeof SsoConnectionProtocol];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SsoConnectionProtocol = {
  oidc: 'oidc',
  oauth2: 'oauth2',
  saml: 'saml',
} as const;

export type SsoConnectionClientId = string | null;

export type SsoConnectionIssuerUrl = string | null;

export type SsoConnectionAuthorizationUrl = string | null;

export type SsoConnectionTokenUrl = string | null;

export type SsoConnectionUserinfoUrl = string | null;

export type SsoConnectionScope = string | null;

export type SsoConnectionSubjectField = string | null;

export type SsoConnectionEmailField = string | null;

export type SsoConnectionMetadataUrl = string | null;

export type SsoConnectionMetadataXml = string | null;

export type SsoConnectionTestedAt = string | null;

export type SsoConnectionLastSuccessAt = string | null;

export type SsoConnectionLastErrorAt = string | null;

export type SsoConnectionLastError = string | null;

export interface SsoConnection {
  protocol: SsoConnectionProtocol;
  clientId: SsoConnectionClientId;
  hasClientSecret: boolean;
  issuerUrl: SsoConnectionIssuerUrl;
  authorizationUrl: SsoConnectionAuthorizationUrl;
  tokenUrl: SsoConnectionTokenUrl;
  userinfoUrl: SsoConnectionUserinfoUrl;
  scope: SsoConnectionScope;
  subjectField: SsoConnectionSubjectField;
  emailField: SsoConnectionEmailField;
  metadataUrl: SsoConnectionMetadataUrl;
  metadataXml: SsoConnectionMetadataXml;
  testedAt: SsoConnectionTestedAt;
  lastSuccessAt: SsoConnectionLastSuccessAt;
  lastErrorAt: SsoConnectionLastErrorAt;
  lastError: SsoConnectionLastError;
}

export type SsoSettingsConnection = SsoConnection | null;

export interface SsoSettings {
  isEnforced: boolean;
  callbackUrl: string;
  samlEntityId: string;
  connection: SsoSettingsConnection;
}

export type SsoConnectionInputProtocol = typeof SsoConnectionInputProtocol[keyof typeof SsoConnectionInputProtocol];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SsoConnectionInputProtocol = {
  oidc: 'oidc',
  oauth2: 'oauth2',
  saml: 'saml',
} as const;

/**
 * @maxLength 500
 */
export type SsoConnectionInputClientId = string | null;

/**
 * @maxLength 500
 */
export type SsoConnectionInputClientSecret = string | null;

/**
 * @maxLength 500
 */
export type SsoConnectionInputIssuerUrl = string | null;

/**
 * @maxLength 500
 */
export type SsoConnectionInputAuthorizationUrl = string | null;

/**
 * @maxLength 500
 */
export type SsoConnectionInputTokenUrl = string | null;

/**
 * @maxLength 500
 */
export type SsoConnectionInputUserinfoUrl = string | null;

/**
 * @maxLength 500
 */
export type SsoConnectionInputScope = string | null;

/**
 * @maxLength 500
 */
export type SsoConnectionInputSubjectField = string | null;

/**
 * @maxLength 500
 */
export type SsoConnectionInputEmailField = string | null;

/**
 * @maxLength 500
 */
export type SsoConnectionInputMetadataUrl = string | null;

/**
 * @maxLength 200000
 */
export type SsoConnectionInputMetadataXml = string | null;

export interface SsoConnectionInput {
  protocol: SsoConnectionInputProtocol;
  /** @maxLength 500 */
  clientId?: SsoConnectionInputClientId;
  /** @maxLength 500 */
  clientSecret?: SsoConnectionInputClientSecret;
  /** @maxLength 500 */
  issuerUrl?: SsoConnectionInputIssuerUrl;
  /** @maxLength 500 */
  authorizationUrl?: SsoConnectionInputAuthorizationUrl;
  /** @maxLength 500 */
  tokenUrl?: SsoConnectionInputTokenUrl;
  /** @maxLength 500 */
  userinfoUrl?: SsoConnectionInputUserinfoUrl;
  /** @maxLength 500 */
  scope?: SsoConnectionInputScope;
  /** @maxLength 500 */
  subjectField?: SsoConnectionInputSubjectField;
  /** @maxLength 500 */
  emailField?: SsoConnectionInputEmailField;
  /** @maxLength 500 */
  metadataUrl?: SsoConnectionInputMetadataUrl;
  /** @maxLength 200000 */
  metadataXml?: SsoConnectionInputMetadataXml;
}

export interface SsoFlowInput {
  /** @maxLength 500 */
  redirectUri: string;
  /** @maxLength 500 */
  codeChallenge: string;
  forceLogin?: boolean;
}

export interface SsoEnforcementInput {
  isEnforced: boolean;
}

export type ChecklistItemStatus = typeof ChecklistItemStatus[keyof typeof ChecklistItemStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChecklistItemStatus = {
  open: 'open',
  done: 'done',
  waived: 'waived',
} as const;

export type ChecklistItemMilestone = typeof ChecklistItemMilestone[keyof typeof ChecklistItemMilestone];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChecklistItemMilestone = {
  before_marketing: 'before_marketing',
  before_contract: 'before_contract',
  before_option_end: 'before_option_end',
  before_closing: 'before_closing',
} as const;

export type ChecklistItemResponsibleParty = 'seller' | 'buyer' | null;

export type ChecklistItemJurisdiction = string | null;

export type ChecklistItemDueOn = string | null;

export type ChecklistItemValidDayCount = number | null;

export type ChecklistItemIssuedOn = string | null;

export type ChecklistItemExpiresOn = string | null;

export type ChecklistItemNote = string | null;

export type ChecklistItemDocumentId = string | null;

export type ChecklistItemDocumentName = string | null;

export interface ChecklistItem {
  id: string;
  label: string;
  required: boolean;
  status: ChecklistItemStatus;
  milestone: ChecklistItemMilestone;
  responsibleParty: ChecklistItemResponsibleParty;
  jurisdiction: ChecklistItemJurisdiction;
  dueOn: ChecklistItemDueOn;
  validDayCount: ChecklistItemValidDayCount;
  issuedOn: ChecklistItemIssuedOn;
  expiresOn: ChecklistItemExpiresOn;
  expiresBeforeClosing: boolean;
  isOutstanding: boolean;
  note: ChecklistItemNote;
  documentId: ChecklistItemDocumentId;
  documentName: ChecklistItemDocumentName;
}

export type ChecklistItemPageNextCursor = string | null;

export interface ChecklistItemPage {
  items: ChecklistItem[];
  nextCursor: ChecklistItemPageNextCursor;
}

export type TimeOfSaleItemInputMilestone = typeof TimeOfSaleItemInputMilestone[keyof typeof TimeOfSaleItemInputMilestone];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleItemInputMilestone = {
  before_marketing: 'before_marketing',
  before_contract: 'before_contract',
  before_option_end: 'before_option_end',
  before_closing: 'before_closing',
} as const;

export type TimeOfSaleItemInputResponsibleParty = 'seller' | 'buyer' | null;

export interface TimeOfSaleItemInput {
  /** @maxLength 200 */
  label: string;
  required?: boolean;
  milestone?: TimeOfSaleItemInputMilestone;
  responsibleParty?: TimeOfSaleItemInputResponsibleParty;
}

export type TimeOfSaleItemPatchInputStatus = typeof TimeOfSaleItemPatchInputStatus[keyof typeof TimeOfSaleItemPatchInputStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleItemPatchInputStatus = {
  open: 'open',
  done: 'done',
  waived: 'waived',
} as const;

export type TimeOfSaleItemPatchInputIssuedOn = string | null;

/**
 * @maxLength 500
 */
export type TimeOfSaleItemPatchInputNote = string | null;

export type TimeOfSaleItemPatchInputDocumentId = string | null;

export interface TimeOfSaleItemPatchInput {
  status?: TimeOfSaleItemPatchInputStatus;
  issuedOn?: TimeOfSaleItemPatchInputIssuedOn;
  /** @maxLength 500 */
  note?: TimeOfSaleItemPatchInputNote;
  documentId?: TimeOfSaleItemPatchInputDocumentId;
}

export type TimeOfSaleRuleCounty = string | null;

export type TimeOfSaleRuleCity = string | null;

export type TimeOfSaleRuleCondition = typeof TimeOfSaleRuleCondition[keyof typeof TimeOfSaleRuleCondition];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleRuleCondition = {
  always: 'always',
  has_septic: 'has_septic',
  has_well: 'has_well',
  has_hoa: 'has_hoa',
} as const;

export type TimeOfSaleRuleMinAgeYears = number | null;

export type TimeOfSaleRuleMilestone = typeof TimeOfSaleRuleMilestone[keyof typeof TimeOfSaleRuleMilestone];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleRuleMilestone = {
  before_marketing: 'before_marketing',
  before_contract: 'before_contract',
  before_option_end: 'before_option_end',
  before_closing: 'before_closing',
} as const;

export type TimeOfSaleRuleResponsibleParty = typeof TimeOfSaleRuleResponsibleParty[keyof typeof TimeOfSaleRuleResponsibleParty];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleRuleResponsibleParty = {
  seller: 'seller',
  buyer: 'buyer',
} as const;

export type TimeOfSaleRuleValidDayCount = number | null;

export interface TimeOfSaleRule {
  id: string;
  label: string;
  stateCode: string;
  county: TimeOfSaleRuleCounty;
  city: TimeOfSaleRuleCity;
  condition: TimeOfSaleRuleCondition;
  minAgeYears: TimeOfSaleRuleMinAgeYears;
  milestone: TimeOfSaleRuleMilestone;
  responsibleParty: TimeOfSaleRuleResponsibleParty;
  required: boolean;
  validDayCount: TimeOfSaleRuleValidDayCount;
}

export type TimeOfSaleRulePageNextCursor = string | null;

export interface TimeOfSaleRulePage {
  items: TimeOfSaleRule[];
  nextCursor: TimeOfSaleRulePageNextCursor;
}

/**
 * @maxLength 200
 */
export type TimeOfSaleRuleInputCounty = string | null;

/**
 * @maxLength 200
 */
export type TimeOfSaleRuleInputCity = string | null;

export type TimeOfSaleRuleInputCondition = typeof TimeOfSaleRuleInputCondition[keyof typeof TimeOfSaleRuleInputCondition];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleRuleInputCondition = {
  always: 'always',
  has_septic: 'has_septic',
  has_well: 'has_well',
  has_hoa: 'has_hoa',
} as const;

/**
 * @minimum 1
 * @maximum 300
 */
export type TimeOfSaleRuleInputMinAgeYears = number | null;

export type TimeOfSaleRuleInputMilestone = typeof TimeOfSaleRuleInputMilestone[keyof typeof TimeOfSaleRuleInputMilestone];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleRuleInputMilestone = {
  before_marketing: 'before_marketing',
  before_contract: 'before_contract',
  before_option_end: 'before_option_end',
  before_closing: 'before_closing',
} as const;

export type TimeOfSaleRuleInputResponsibleParty = typeof TimeOfSaleRuleInputResponsibleParty[keyof typeof TimeOfSaleRuleInputResponsibleParty];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleRuleInputResponsibleParty = {
  seller: 'seller',
  buyer: 'buyer',
} as const;

/**
 * @minimum 1
 * @maximum 3650
 */
export type TimeOfSaleRuleInputValidDayCount = number | null;

export interface TimeOfSaleRuleInput {
  /** @maxLength 200 */
  label: string;
  /** @maxLength 500 */
  stateCode: string;
  /** @maxLength 200 */
  county?: TimeOfSaleRuleInputCounty;
  /** @maxLength 200 */
  city?: TimeOfSaleRuleInputCity;
  condition?: TimeOfSaleRuleInputCondition;
  /**
   * @minimum 1
   * @maximum 300
   */
  minAgeYears?: TimeOfSaleRuleInputMinAgeYears;
  milestone: TimeOfSaleRuleInputMilestone;
  responsibleParty?: TimeOfSaleRuleInputResponsibleParty;
  required?: boolean;
  /**
   * @minimum 1
   * @maximum 3650
   */
  validDayCount?: TimeOfSaleRuleInputValidDayCount;
}

export type TransactionActivityActorName = string | null;

export interface TransactionActivity {
  id: string;
  actorName: TransactionActivityActorName;
  summary: string;
  createdAt: string;
}

export type TransactionActivityPageNextCursor = string | null;

export interface TransactionActivityPage {
  items: TransactionActivity[];
  nextCursor: TransactionActivityPageNextCursor;
}

export type PartyRole = typeof PartyRole[keyof typeof PartyRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PartyRole = {
  buyer: 'buyer',
  seller: 'seller',
  listing_agent: 'listing_agent',
  buyer_agent: 'buyer_agent',
  lender: 'lender',
  title: 'title',
  other: 'other',
} as const;

export type PartyCompany = string | null;

export type PartyEmail = string | null;

export type PartyPhone = string | null;

export interface Party {
  role: PartyRole;
  name: string;
  company: PartyCompany;
  email: PartyEmail;
  phone: PartyPhone;
  id: string;
  transactionId: string;
}

export type PartyPageNextCursor = string | null;

export interface PartyPage {
  items: Party[];
  nextCursor: PartyPageNextCursor;
}

export type PartyInputRole = typeof PartyInputRole[keyof typeof PartyInputRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PartyInputRole = {
  buyer: 'buyer',
  seller: 'seller',
  listing_agent: 'listing_agent',
  buyer_agent: 'buyer_agent',
  lender: 'lender',
  title: 'title',
  other: 'other',
} as const;

/**
 * @maxLength 200
 */
export type PartyInputCompany = string | null;

/**
 * @maxLength 254
 */
export type PartyInputEmail = string | null;

/**
 * @maxLength 500
 */
export type PartyInputPhone = string | null;

export interface PartyInput {
  role: PartyInputRole;
  /** @maxLength 200 */
  name: string;
  /** @maxLength 200 */
  company?: PartyInputCompany;
  /** @maxLength 254 */
  email?: PartyInputEmail;
  /** @maxLength 500 */
  phone?: PartyInputPhone;
}

export type EarlierContactRole = typeof EarlierContactRole[keyof typeof EarlierContactRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const EarlierContactRole = {
  buyer: 'buyer',
  seller: 'seller',
  listing_agent: 'listing_agent',
  buyer_agent: 'buyer_agent',
  lender: 'lender',
  title: 'title',
  other: 'other',
} as const;

export type EarlierContactCompany = string | null;

export type EarlierContactEmail = string | null;

export type EarlierContactPhone = string | null;

export interface EarlierContact {
  role: EarlierContactRole;
  name: string;
  company: EarlierContactCompany;
  email: EarlierContactEmail;
  phone: EarlierContactPhone;
}

export type EarlierContactPageNextCursor = string | null;

export interface EarlierContactPage {
  items: EarlierContact[];
  nextCursor: EarlierContactPageNextCursor;
}

export type UtilityType = typeof UtilityType[keyof typeof UtilityType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UtilityType = {
  electric: 'electric',
  gas: 'gas',
  water: 'water',
  internet: 'internet',
  trash: 'trash',
} as const;

export type UtilityAccountNote = string | null;

export type UtilityTransferOn = string | null;

export interface Utility {
  id: string;
  type: UtilityType;
  provider: string;
  accountNote: UtilityAccountNote;
  transferOn: UtilityTransferOn;
}

export type UtilityPageNextCursor = string | null;

export interface UtilityPage {
  items: Utility[];
  nextCursor: UtilityPageNextCursor;
}

export type UtilityInputType = typeof UtilityInputType[keyof typeof UtilityInputType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UtilityInputType = {
  electric: 'electric',
  gas: 'gas',
  water: 'water',
  internet: 'internet',
  trash: 'trash',
} as const;

/**
 * @maxLength 500
 */
export type UtilityInputAccountNote = string | null;

export type UtilityInputTransferOn = string | null;

export interface UtilityInput {
  type: UtilityInputType;
  /** @maxLength 200 */
  provider: string;
  /** @maxLength 500 */
  accountNote?: UtilityInputAccountNote;
  transferOn?: UtilityInputTransferOn;
}

export type OfficePageNextCursor = string | null;

export interface OfficePage {
  items: Office[];
  nextCursor: OfficePageNextCursor;
}

export type VendorCategory = typeof VendorCategory[keyof typeof VendorCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const VendorCategory = {
  inspection: 'inspection',
  lending: 'lending',
  title: 'title',
  insurance: 'insurance',
  legal: 'legal',
  photography: 'photography',
  staging: 'staging',
  moving: 'moving',
  cleaning: 'cleaning',
  repairs: 'repairs',
  plumbing: 'plumbing',
  electrical: 'electrical',
  hvac: 'hvac',
  roofing: 'roofing',
  landscaping: 'landscaping',
  other: 'other',
} as const;

export type VendorPhone = string | null;

export type VendorEmail = string | null;

export type VendorWebsite = string | null;

export type VendorAverageStars = number | null;

export interface Vendor {
  id: string;
  name: string;
  category: VendorCategory;
  categoryLabel: string;
  phone: VendorPhone;
  email: VendorEmail;
  website: VendorWebsite;
  hidden: boolean;
  reviewCount: number;
  averageStars: VendorAverageStars;
}

export type VendorPageNextCursor = string | null;

export interface VendorPage {
  items: Vendor[];
  nextCursor: VendorPageNextCursor;
}

export type VendorTradeCountCategory = typeof VendorTradeCountCategory[keyof typeof VendorTradeCountCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const VendorTradeCountCategory = {
  inspection: 'inspection',
  lending: 'lending',
  title: 'title',
  insurance: 'insurance',
  legal: 'legal',
  photography: 'photography',
  staging: 'staging',
  moving: 'moving',
  cleaning: 'cleaning',
  repairs: 'repairs',
  plumbing: 'plumbing',
  electrical: 'electrical',
  hvac: 'hvac',
  roofing: 'roofing',
  landscaping: 'landscaping',
  other: 'other',
} as const;

export interface VendorTradeCount {
  category: VendorTradeCountCategory;
  label: string;
  vendorCount: number;
}

export type VendorTradeCountPageNextCursor = string | null;

export interface VendorTradeCountPage {
  items: VendorTradeCount[];
  nextCursor: VendorTradeCountPageNextCursor;
}

export type VendorInputCategory = typeof VendorInputCategory[keyof typeof VendorInputCategory];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const VendorInputCategory = {
  inspection: 'inspection',
  lending: 'lending',
  title: 'title',
  insurance: 'insurance',
  legal: 'legal',
  photography: 'photography',
  staging: 'staging',
  moving: 'moving',
  cleaning: 'cleaning',
  repairs: 'repairs',
  plumbing: 'plumbing',
  electrical: 'electrical',
  hvac: 'hvac',
  roofing: 'roofing',
  landscaping: 'landscaping',
  other: 'other',
} as const;

/**
 * @maxLength 500
 */
export type VendorInputPhone = string | null;

/**
 * @maxLength 254
 */
export type VendorInputEmail = string | null;

/**
 * @maxLength 2000
 */
export type VendorInputWebsite = string | null;

export interface VendorInput {
  /** @maxLength 200 */
  name: string;
  category: VendorInputCategory;
  /** @maxLength 500 */
  phone?: VendorInputPhone;
  /** @maxLength 254 */
  email?: VendorInputEmail;
  /** @maxLength 2000 */
  website?: VendorInputWebsite;
}

export type VendorReviewText = string | null;

export interface VendorReview {
  id: string;
  userId: string;
  userName: string;
  stars: number;
  text: VendorReviewText;
  updatedAt: string;
}

export type VendorDetailOwnReview = VendorReview | null;

export interface VendorDetail {
  vendor: Vendor;
  ownReview: VendorDetailOwnReview;
  canEdit: boolean;
  /** Review counts, from 1 star to 5. */
  starCounts: number[];
}

export interface VendorVisibilityInput {
  hidden: boolean;
}

export type VendorReviewPageNextCursor = string | null;

export interface VendorReviewPage {
  items: VendorReview[];
  nextCursor: VendorReviewPageNextCursor;
}

/**
 * @maxLength 1000
 */
export type VendorReviewInputText = string | null;

export interface VendorReviewInput {
  /**
   * @minimum 1
   * @maximum 5
   */
  stars: number;
  /** @maxLength 1000 */
  text?: VendorReviewInputText;
}

export type AddressSuggestionCity = string | null;

export type AddressSuggestionPostalCode = string | null;

export interface AddressSuggestion {
  address: string;
  city: AddressSuggestionCity;
  stateCode: string;
  postalCode: AddressSuggestionPostalCode;
}

export interface AddressSuggestionList {
  items: AddressSuggestion[];
}

export type TransactionOverviewCity = string | null;

export type TransactionOverviewPostalCode = string | null;

export type TransactionOverviewMlsNumber = string | null;

export type TransactionOverviewListingId = string | null;

export type TransactionOverviewSide = typeof TransactionOverviewSide[keyof typeof TransactionOverviewSide];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionOverviewSide = {
  buyer: 'buyer',
  seller: 'seller',
} as const;

export type TransactionOverviewStatus = typeof TransactionOverviewStatus[keyof typeof TransactionOverviewStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionOverviewStatus = {
  listing: 'listing',
  under_contract: 'under_contract',
  closed: 'closed',
  cancelled: 'cancelled',
} as const;

export type TransactionOverviewAcceptedOn = string | null;

export type TransactionOverviewCloseDate = string | null;

export type TransactionOverviewCounty = string | null;

export type TransactionOverviewYearBuilt = number | null;

export type TransactionOverviewBedroomCount = number | null;

export type TransactionOverviewBathroomCount = number | null;

export type TransactionOverviewHasHoa = boolean | null;

export type TransactionOverviewHasWell = boolean | null;

export type TransactionOverviewHasSeptic = boolean | null;

export type TransactionOverviewOnMarketOn = string | null;

export type TransactionOverviewNextDeadlineTitle = string | null;

export type TransactionOverviewNextDeadlineType = 'offer_expiry' | 'earnest_money' | 'additional_earnest_money' | 'option_fee' | 'option' | 'seller_disclosures' | 'inspection' | 'lead_paint' | 'appraisal' | 'financing' | 'title' | 'hoa_review' | 'insurance' | 'sale_of_home' | 'closing_disclosure' | 'walkthrough' | 'closing' | 'possession' | 'listing_task' | 'other_contingency' | 'other' | null;

export type TransactionOverviewNextDeadlineDueAt = string | null;

export type TransactionOverviewArchivedAt = string | null;

export interface TransactionOverview {
  id: string;
  ownerId: string;
  address: string;
  city: TransactionOverviewCity;
  stateCode: string;
  postalCode: TransactionOverviewPostalCode;
  timezone: string;
  mlsNumber: TransactionOverviewMlsNumber;
  listingId: TransactionOverviewListingId;
  hasPhoto: boolean;
  side: TransactionOverviewSide;
  status: TransactionOverviewStatus;
  priceCents: number;
  acceptedOn: TransactionOverviewAcceptedOn;
  closeDate: TransactionOverviewCloseDate;
  requiresRetention: boolean;
  county: TransactionOverviewCounty;
  yearBuilt: TransactionOverviewYearBuilt;
  bedroomCount: TransactionOverviewBedroomCount;
  bathroomCount: TransactionOverviewBathroomCount;
  hasHoa: TransactionOverviewHasHoa;
  hasWell: TransactionOverviewHasWell;
  hasSeptic: TransactionOverviewHasSeptic;
  onMarketOn: TransactionOverviewOnMarketOn;
  createdAt: string;
  updatedAt: string;
  ownerName: string;
  deadlineCount: number;
  doneDeadlineCount: number;
  nextDeadlineTitle: TransactionOverviewNextDeadlineTitle;
  nextDeadlineType: TransactionOverviewNextDeadlineType;
  nextDeadlineDueAt: TransactionOverviewNextDeadlineDueAt;
  archivedAt: TransactionOverviewArchivedAt;
}

export type TransactionOverviewPageNextCursor = string | null;

export interface TransactionOverviewPage {
  items: TransactionOverview[];
  nextCursor: TransactionOverviewPageNextCursor;
}

export interface TransactionCounts {
  listing: number;
  underContract: number;
  closed: number;
  cancelled: number;
}

export type TransactionInputId = string | null;

/**
 * @maxLength 200
 */
export type TransactionInputCity = string | null;

/**
 * @maxLength 500
 */
export type TransactionInputStateCode = string | null;

/**
 * @maxLength 500
 * @pattern [0-9]{5}(-?[0-9]{4})?$
 */
export type TransactionInputPostalCode = string | null;

/**
 * @maxLength 40
 */
export type TransactionInputMlsNumber = string | null;

export type TransactionInputSide = typeof TransactionInputSide[keyof typeof TransactionInputSide];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionInputSide = {
  buyer: 'buyer',
  seller: 'seller',
} as const;

export interface TransactionInput {
  id?: TransactionInputId;
  /** @maxLength 200 */
  address: string;
  /** @maxLength 200 */
  city?: TransactionInputCity;
  /** @maxLength 500 */
  stateCode?: TransactionInputStateCode;
  /**
   * @maxLength 500
   * @pattern [0-9]{5}(-?[0-9]{4})?$
   */
  postalCode?: TransactionInputPostalCode;
  /** @maxLength 40 */
  mlsNumber?: TransactionInputMlsNumber;
  side: TransactionInputSide;
  /**
   * @minimum 1
   * @maximum 100000000000
   */
  priceCents: number;
}

/**
 * @maxLength 200
 */
export type TransactionPatchInputCity = string | null;

/**
 * @maxLength 500
 * @pattern [0-9]{5}(-?[0-9]{4})?$
 */
export type TransactionPatchInputPostalCode = string | null;

/**
 * @maxLength 40
 */
export type TransactionPatchInputMlsNumber = string | null;

export type TransactionPatchInputSide = typeof TransactionPatchInputSide[keyof typeof TransactionPatchInputSide];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionPatchInputSide = {
  buyer: 'buyer',
  seller: 'seller',
} as const;

/**
 * @maxLength 200
 */
export type TransactionPatchInputCounty = string | null;

/**
 * @minimum 1600
 * @maximum 2100
 */
export type TransactionPatchInputYearBuilt = number | null;

/**
 * @minimum 0
 * @maximum 99
 */
export type TransactionPatchInputBedroomCount = number | null;

/**
 * @minimum 0
 * @maximum 99
 */
export type TransactionPatchInputBathroomCount = number | null;

export type TransactionPatchInputHasHoa = boolean | null;

export type TransactionPatchInputHasWell = boolean | null;

export type TransactionPatchInputHasSeptic = boolean | null;

export interface TransactionPatchInput {
  updatedAt: string;
  /** @maxLength 200 */
  address?: string;
  /** @maxLength 200 */
  city?: TransactionPatchInputCity;
  /** @maxLength 500 */
  stateCode?: string;
  /**
   * @maxLength 500
   * @pattern [0-9]{5}(-?[0-9]{4})?$
   */
  postalCode?: TransactionPatchInputPostalCode;
  /** @maxLength 40 */
  mlsNumber?: TransactionPatchInputMlsNumber;
  side?: TransactionPatchInputSide;
  /**
   * @minimum 1
   * @maximum 100000000000
   */
  priceCents?: number;
  /** @maxLength 200 */
  county?: TransactionPatchInputCounty;
  /**
   * @minimum 1600
   * @maximum 2100
   */
  yearBuilt?: TransactionPatchInputYearBuilt;
  /**
   * @minimum 0
   * @maximum 99
   */
  bedroomCount?: TransactionPatchInputBedroomCount;
  /**
   * @minimum 0
   * @maximum 99
   */
  bathroomCount?: TransactionPatchInputBathroomCount;
  hasHoa?: TransactionPatchInputHasHoa;
  hasWell?: TransactionPatchInputHasWell;
  hasSeptic?: TransactionPatchInputHasSeptic;
}

export type StatusChangeInputStatus = typeof StatusChangeInputStatus[keyof typeof StatusChangeInputStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StatusChangeInputStatus = {
  listing: 'listing',
  under_contract: 'under_contract',
  closed: 'closed',
  cancelled: 'cancelled',
} as const;

export type StatusChangeInputClosedOn = string | null;

export interface StatusChangeInput {
  status: StatusChangeInputStatus;
  closedOn?: StatusChangeInputClosedOn;
  allowsOpenItems?: boolean;
}

export type UnderContractInputClosingTime = string | null;

export type UnderContractInputFormOverride = CountingOverrideInput | null;

/**
 * @minimum 1
 * @maximum 100000000000
 */
export type UnderContractInputPriceCents = number | null;

export interface UnderContractInput {
  acceptedOn: string;
  closeDate: string;
  periods?: TimelinePeriodInput[];
  closingTime?: UnderContractInputClosingTime;
  formOverride?: UnderContractInputFormOverride;
  /**
   * @minimum 1
   * @maximum 100000000000
   */
  priceCents?: UnderContractInputPriceCents;
}

/**
 * Unprocessable Entity
 */
export type UnprocessableEntityResponse = Error;

/**
 * Default error response
 */
export type DefaultErrorResponse = Error;

export type ListDevicesParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type ListPasskeysParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type GetLocalityParams = {
/**
 * @maxLength 500
 */
postalCode: string;
};

export type ListManagedMembersParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
/**
 * @maxLength 500
 */
search?: string;
status?: 'invited' | 'active' | 'deactivated' | null;
};

export type ListAuditEntriesParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
category?: 'sign_ins' | 'failures' | 'changes' | null;
/**
 * @maxLength 500
 */
search?: string;
};

export type ListBuyerAgreementsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
/**
 * @maxLength 500
 */
search?: string;
};

export type ListCommissionsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
onlyOwn?: boolean;
status?: 'pending' | 'closed' | null;
month?: string | null;
};

export type GetCommissionSummaryParams = {
onlyOwn?: boolean;
};

export type UploadCompanyDocumentParams = {
/**
 * @maxLength 200
 */
name: string;
};

export type ListCompanyDocumentsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
folderId?: string | null;
/**
 * @maxLength 500
 */
search?: string;
};

export type ListAgendaDeadlinesParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type ListOwnDncInquiriesParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type ExportDncInquiriesParams = {
result?: 'internal' | 'national' | 'clear' | 'not_covered' | null;
fromOn?: string | null;
toOn?: string | null;
};

export type ListTransactionDocumentsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
archived?: boolean;
};

export type UploadTransactionDocumentParams = {
/**
 * @maxLength 200
 */
name: string;
};

export type ListFormsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type UploadFormParams = {
/**
 * @maxLength 200
 */
title: string;
};

export type ListMlsConnectionsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type ListMlsMembersParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
/**
 * @maxLength 500
 */
search?: string;
};

export type LookupListingParams = {
/**
 * @maxLength 40
 */
mlsNumber: string;
refresh?: boolean;
};

export type ListClientMessagesParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
kind?: 'activity_report' | 'vendor_list' | 'reminder' | 'review_request' | null;
};

export type ListNotificationsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type ListOffersParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
group?: 'drafts' | 'awaiting_answer' | 'accepted' | 'ended' | null;
transactionId?: string | null;
};

export type AddOfferDocumentParams = {
/**
 * @maxLength 200
 */
title: string;
kind?: AddOfferDocumentKind;
};

export type AddOfferDocumentKind = typeof AddOfferDocumentKind[keyof typeof AddOfferDocumentKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AddOfferDocumentKind = {
  pre_approval: 'pre_approval',
  proof_of_funds: 'proof_of_funds',
  other: 'other',
} as const;

export type ListRosterMembersParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
officeId?: string | null;
};

export type ListReferralsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type ListShowingHistoryParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
role?: ListShowingHistoryRole;
};

export type ListShowingHistoryRole = typeof ListShowingHistoryRole[keyof typeof ListShowingHistoryRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListShowingHistoryRole = {
  requester: 'requester',
  assignee: 'assignee',
  invitee: 'invitee',
} as const;

export type GetShowingFeesParams = {
/**
 * @maxLength 500
 * @pattern 20[0-9]{2}-(0[1-9]|1[0-2])$
 */
month?: string | null;
};

export type ExportShowingFeesParams = {
/**
 * @maxLength 500
 * @pattern 20[0-9]{2}-(0[1-9]|1[0-2])$
 */
month?: string | null;
};

export type GetSigningStateParams = {
subjectType: GetSigningStateSubjectType;
subjectId: string;
};

export type GetSigningStateSubjectType = typeof GetSigningStateSubjectType[keyof typeof GetSigningStateSubjectType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetSigningStateSubjectType = {
  document: 'document',
  offer: 'offer',
  buyer_agreement: 'buyer_agreement',
  amendment: 'amendment',
} as const;

export type GetSignatureSubjectPageParams = {
subjectType: GetSignatureSubjectPageSubjectType;
subjectId: string;
fileId: string;
};

export type GetSignatureSubjectPageSubjectType = typeof GetSignatureSubjectPageSubjectType[keyof typeof GetSignatureSubjectPageSubjectType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetSignatureSubjectPageSubjectType = {
  document: 'document',
  offer: 'offer',
  buyer_agreement: 'buyer_agreement',
  amendment: 'amendment',
} as const;

export type UploadSignedCopyParams = {
subjectType: UploadSignedCopySubjectType;
subjectId: string;
fileId: string;
};

export type UploadSignedCopySubjectType = typeof UploadSignedCopySubjectType[keyof typeof UploadSignedCopySubjectType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UploadSignedCopySubjectType = {
  document: 'document',
  offer: 'offer',
  buyer_agreement: 'buyer_agreement',
  amendment: 'amendment',
} as const;

export type ListTransactionActivitiesParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type ListEarlierContactsParams = {
/**
 * @maxLength 500
 */
search?: string;
};

export type ListOfficesParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type ListVendorsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
/**
 * @maxLength 500
 */
search?: string;
category?: 'inspection' | 'lending' | 'title' | 'insurance' | 'legal' | 'photography' | 'staging' | 'moving' | 'cleaning' | 'repairs' | 'plumbing' | 'electrical' | 'hvac' | 'roofing' | 'landscaping' | 'other' | null;
hidden?: boolean;
};

export type ListVendorReviewsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
};

export type ListAddressSuggestionsParams = {
/**
 * @maxLength 500
 */
search: string;
};

export type ListArchivedTransactionsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
/**
 * @maxLength 500
 */
search?: string;
};

export type ListTransactionsParams = {
/**
 * @maxLength 500
 */
cursor?: string | null;
/**
 * @maxLength 500
 */
search?: string;
ownerId?: string | null;
officeId?: string | null;
status?: 'listing' | 'under_contract' | 'closed' | 'cancelled' | null;
};

export type CountTransactionsParams = {
/**
 * @maxLength 500
 */
search?: string;
ownerId?: string | null;
officeId?: string | null;
};

