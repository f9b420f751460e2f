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

export type SignedInDeviceSignInMethod = typeof SignedInDeviceSignInMethod[keyof typeof SignedInDeviceSignInMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignedInDeviceSignInMethod = {
  password: 'password',
  passkey: 'passkey',
  sso: 'sso',
} as const;

export interface SignedInDevice {
  id: string;
  /** @nullable */
  deviceName: string | null;
  signInMethod: SignedInDeviceSignInMethod;
  signedInAt: string;
  lastActiveAt: string;
  isCurrent: boolean;
}

export interface SignedInDevicePage {
  items: SignedInDevice[];
  /** @nullable */
  nextCursor: string | null;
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

export interface Passkey {
  id: string;
  name: string;
  createdAt: string;
  /** @nullable */
  lastUsedAt: string | null;
}

export interface PasskeyPage {
  items: Passkey[];
  /** @nullable */
  nextCursor: string | null;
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

export interface ProfilePatchInput {
  /** @maxLength 200 */
  name?: string;
  /**
   * @maxLength 500
   * @nullable
   */
  phone?: string | null;
  /** @maxItems 10 */
  specialties?: string[];
  /**
   * @maxLength 200
   * @nullable
   */
  licenseNumber?: string | null;
  /**
   * @maxLength 200
   * @nullable
   */
  mlsMemberId?: string | null;
  /**
   * @maxLength 200
   * @nullable
   */
  emergencyContactName?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  emergencyContactPhone?: string | null;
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

export interface Office {
  id: string;
  name: string;
  timezone: string;
  stateCode: string;
  /** @nullable */
  postalAddress: string | null;
  /** @nullable */
  phone: string | null;
  showingFeeCents: number;
}

export type CurrentUserRole = typeof CurrentUserRole[keyof typeof CurrentUserRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CurrentUserRole = {
  agent: 'agent',
  staff: 'staff',
  admin: 'admin',
} as const;

export interface CurrentUser {
  id: string;
  name: string;
  email: string;
  role: CurrentUserRole;
  /** @nullable */
  phone: string | null;
  specialties: string[];
  /** @nullable */
  licenseNumber: string | null;
  /** @nullable */
  emergencyContactName: string | null;
  /** @nullable */
  emergencyContactPhone: string | null;
  /** @nullable */
  mlsMemberId: string | null;
  /** @nullable */
  photoFileId: string | null;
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
 * @nullable
 */
export type LinkPasswordInputAssertionAnyOf = { [key: string]: unknown } | null;

export type LinkPasswordInputAssertion = PasskeyAssertionInput | LinkPasswordInputAssertionAnyOf;

export interface LinkPasswordInput {
  /** @maxLength 500 */
  token: string;
  /**
   * @minLength 1
   * @maxLength 4096
   */
  password: string;
  /**
   * @maxLength 500
   * @nullable
   */
  code?: string | null;
  assertion?: LinkPasswordInputAssertion;
  /**
   * @maxLength 500
   * @nullable
   */
  deviceName?: string | null;
}

export interface TokenPair {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface Locality {
  postalCode: string;
  city: string;
  stateCode: string;
  /** @nullable */
  county: string | null;
  /** @nullable */
  timezone: string | null;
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

export interface MfaInput {
  challengeId: string;
  /** @maxLength 500 */
  code: string;
  /**
   * @maxLength 500
   * @nullable
   */
  deviceName?: string | null;
}

export interface PasskeyRequestOptions {
  challengeId: string;
  challenge: string;
  rpId: string;
}

export interface PasskeySignInInput {
  assertion: PasskeyAssertionInput;
  /**
   * @maxLength 500
   * @nullable
   */
  deviceName?: string | null;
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

export interface FormQuestion {
  key: string;
  formTitle: string;
  label: string;
  /** @nullable */
  section: string | null;
  /** @nullable */
  hint: string | null;
  answerType: FormQuestionAnswerType;
  options: FormOption[];
  isRequired: boolean;
  defaultAnswer: string;
  answer: string;
  /** @nullable */
  error: string | null;
}

export interface FormQuestionnaire {
  formTitles: string[];
  questions: FormQuestion[];
}

export interface UserSummary {
  id: string;
  name: string;
}

export interface AgreementBuyer {
  /** @maxLength 200 */
  name: string;
  /**
   * @maxLength 254
   * @nullable
   */
  email: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  phone: string | null;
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

export type BuyerAgreementFormAnswers = {[key: string]: string};

/**
 * @nullable
 */
export type BuyerAgreementFileAnyOf = { [key: string]: unknown } | null;

export type BuyerAgreementFile = BuyerAgreementFileAnyOf | StoredFile;

export interface BuyerAgreement {
  id: string;
  owner: UserSummary;
  status: BuyerAgreementStatus;
  title: string;
  buyers: AgreementBuyer[];
  buyerNames: string;
  stateCode: string;
  /** @nullable */
  compensationBasisPoints: number | null;
  /** @nullable */
  compensationCents: number | null;
  startsOn: string;
  expiresOn: string;
  isExclusive: boolean;
  /** @nullable */
  searchArea: string | null;
  protectionDayCount: number;
  /** @nullable */
  additionalTerms: string | null;
  formAnswers: BuyerAgreementFormAnswers;
  file: BuyerAgreementFile;
  isSummary: boolean;
  /** @nullable */
  signedAt: string | null;
  /** @nullable */
  cancelledAt: string | null;
}

export interface BuyerAgreementPage {
  items: BuyerAgreement[];
  /** @nullable */
  nextCursor: string | null;
}

export interface AgreementBuyerInput {
  /** @maxLength 200 */
  name: string;
  /**
   * @maxLength 254
   * @nullable
   */
  email?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  phone?: string | null;
}

export type BuyerAgreementInputFormAnswers = {[key: string]: string};

export interface BuyerAgreementInput {
  /** @nullable */
  id?: string | null;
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
   * @nullable
   */
  compensationBasisPoints?: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  compensationCents?: number | null;
  startsOn: string;
  expiresOn: string;
  isExclusive?: boolean;
  /**
   * @maxLength 500
   * @nullable
   */
  searchArea?: string | null;
  /**
   * @minimum 0
   * @maximum 180
   */
  protectionDayCount?: number;
  /**
   * @maxLength 10000
   * @nullable
   */
  additionalTerms?: string | null;
  formAnswers?: BuyerAgreementInputFormAnswers;
}

export interface Health {
  databaseReachable: boolean;
}

/**
 * @nullable
 */
export type CountingOverrideInputDayUnit = typeof CountingOverrideInputDayUnit[keyof typeof CountingOverrideInputDayUnit] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CountingOverrideInputDayUnit = {
  calendar: 'calendar',
  business: 'business',
} as const;

export interface CountingOverrideInput {
  /** @nullable */
  dayUnit?: CountingOverrideInputDayUnit;
  /** @nullable */
  rollsForward?: boolean | null;
  /** @nullable */
  endTime?: string | null;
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

/**
 * @nullable
 */
export type DueDateInputFormOverrideAnyOf = { [key: string]: unknown } | null;

export type DueDateInputFormOverride = CountingOverrideInput | DueDateInputFormOverrideAnyOf;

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

/**
 * @nullable
 */
export type CountingOverrideDayUnit = typeof CountingOverrideDayUnit[keyof typeof CountingOverrideDayUnit] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CountingOverrideDayUnit = {
  calendar: 'calendar',
  business: 'business',
} as const;

export interface CountingOverride {
  /** @nullable */
  dayUnit: CountingOverrideDayUnit;
  /** @nullable */
  rollsForward: boolean | null;
  /** @nullable */
  endTime: string | null;
}

/**
 * @nullable
 */
export type StateCountingOverrideAnyOf = { [key: string]: unknown } | null;

export type StateCountingOverride = CountingOverride | StateCountingOverrideAnyOf;

export interface StateCounting {
  stateCode: string;
  presetDescription: string;
  override: StateCountingOverride;
}

export interface OfficeCounting {
  officeId: string;
  officeName: string;
  states: StateCounting[];
}

export interface CountingSettings {
  offices: OfficeCounting[];
}

/**
 * @nullable
 */
export type OfficeRuleInputDayUnit = typeof OfficeRuleInputDayUnit[keyof typeof OfficeRuleInputDayUnit] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfficeRuleInputDayUnit = {
  calendar: 'calendar',
  business: 'business',
} as const;

export interface OfficeRuleInput {
  /** @nullable */
  dayUnit?: OfficeRuleInputDayUnit;
  /** @nullable */
  rollsForward?: boolean | null;
  /** @nullable */
  endTime?: string | null;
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

/**
 * @nullable
 */
export type DeadlineAnchor = typeof DeadlineAnchor[keyof typeof DeadlineAnchor] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeadlineAnchor = {
  acceptance: 'acceptance',
  closing: 'closing',
  document: 'document',
} as const;

export type DeadlineDayUnit = typeof DeadlineDayUnit[keyof typeof DeadlineDayUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeadlineDayUnit = {
  calendar: 'calendar',
  business: 'business',
} as const;

export interface Deadline {
  id: string;
  transactionId: string;
  address: string;
  timezone: string;
  title: string;
  deadlineType: DeadlineDeadlineType;
  /** @nullable */
  dueAt: string | null;
  done: boolean;
  /** @nullable */
  doneAt: string | null;
  cancelled: boolean;
  remindDaysBefore: number;
  /** @nullable */
  anchor: DeadlineAnchor;
  dayCount: number;
  dayUnit: DeadlineDayUnit;
  /** @nullable */
  documentName: string | null;
  /** @nullable */
  documentReceivedOn: string | null;
  /** @nullable */
  explanation: string | null;
  manuallyEdited: boolean;
  updatedAt: string;
}

export interface DeadlinePage {
  items: Deadline[];
  /** @nullable */
  nextCursor: string | null;
}

export interface DeadlineInput {
  /** @nullable */
  id?: string | null;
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
  /** @nullable */
  documentReceivedOn?: string | null;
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

export interface PeriodSuggestion {
  deadlineType: PeriodSuggestionDeadlineType;
  title: string;
  dayCount: number;
  anchor: PeriodSuggestionAnchor;
  /** @nullable */
  documentName: string | null;
  isUsual: boolean;
}

/**
 * @nullable
 */
export type TimelineDefaultsOfficeOverrideAnyOf = { [key: string]: unknown } | null;

export type TimelineDefaultsOfficeOverride = CountingOverride | TimelineDefaultsOfficeOverrideAnyOf;

export interface TimelineDefaults {
  presetDescription: string;
  officeOverride: TimelineDefaultsOfficeOverride;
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

export interface TimelinePeriodInput {
  deadlineType: TimelinePeriodInputDeadlineType;
  /**
   * @minimum -730
   * @maximum 730
   */
  dayCount: number;
  anchor?: TimelinePeriodInputAnchor;
  /**
   * @maxLength 200
   * @nullable
   */
  title?: string | null;
  /**
   * @maxLength 200
   * @nullable
   */
  documentName?: string | null;
}

/**
 * @nullable
 */
export type TimelineInputFormOverrideAnyOf = { [key: string]: unknown } | null;

export type TimelineInputFormOverride = CountingOverrideInput | TimelineInputFormOverrideAnyOf;

export interface TimelineInput {
  acceptedOn: string;
  closeDate: string;
  periods?: TimelinePeriodInput[];
  /** @nullable */
  closingTime?: string | null;
  formOverride?: TimelineInputFormOverride;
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

export interface TimelineEntry {
  title: string;
  deadlineType: TimelineEntryDeadlineType;
  change: TimelineEntryChange;
  /** @nullable */
  dueOn: string | null;
  /** @nullable */
  dueAt: string | null;
  /** @nullable */
  previousDueOn: string | null;
  explanation: string;
  /** @nullable */
  warning: string | null;
}

export interface TimelinePreview {
  timezone: string;
  entries: TimelineEntry[];
}

export interface ContractDatesInput {
  acceptedOn: string;
  closeDate: string;
}

export interface TransactionDocument {
  id: string;
  transactionId: string;
  name: string;
  file: StoredFile;
  uploadedById: string;
  uploadedByName: string;
  isRetained: boolean;
  /** @nullable */
  archivedAt: string | null;
  createdAt: string;
}

export interface TransactionDocumentPage {
  items: TransactionDocument[];
  /** @nullable */
  nextCursor: string | null;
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

export interface FormApplicability {
  stateCodes: string[];
  propertyTypes: FormApplicabilityPropertyTypesItem[];
  financingTypes: FormApplicabilityFinancingTypesItem[];
  /** @nullable */
  hasHoa: boolean | null;
  /**
   * @minimum 1800
   * @maximum 2200
   * @nullable
   */
  builtBeforeYear: number | null;
}

export type LibraryFormPurpose = typeof LibraryFormPurpose[keyof typeof LibraryFormPurpose];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LibraryFormPurpose = {
  purchase_contract: 'purchase_contract',
  addendum: 'addendum',
  buyer_agreement: 'buyer_agreement',
} as const;

/**
 * @nullable
 */
export type LibraryFormPreviewFileAnyOf = { [key: string]: unknown } | null;

export type LibraryFormPreviewFile = LibraryFormPreviewFileAnyOf | StoredFile;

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

export interface LibraryFormPage {
  items: LibraryForm[];
  /** @nullable */
  nextCursor: string | null;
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

export interface AssignedValue {
  name: string;
  /** @nullable */
  option: string | null;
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

export interface AssignedQuestion {
  /** @maxLength 200 */
  label: string;
  answerType: AssignedQuestionAnswerType;
  /**
   * @maxLength 200
   * @nullable
   */
  optionLabel: string | null;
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

/**
 * @nullable
 */
export type FieldAssignmentValueAnyOf = { [key: string]: unknown } | null;

export type FieldAssignmentValue = AssignedValue | FieldAssignmentValueAnyOf;

/**
 * @nullable
 */
export type FieldAssignmentQuestionAnyOf = { [key: string]: unknown } | null;

export type FieldAssignmentQuestion = AssignedQuestion | FieldAssignmentQuestionAnyOf;

/**
 * @nullable
 */
export type FieldAssignmentSignerAnyOf = { [key: string]: unknown } | null;

export type FieldAssignmentSigner = AssignedSigner | FieldAssignmentSignerAnyOf;

export interface FieldAssignment {
  fieldId: string;
  value: FieldAssignmentValue;
  question: FieldAssignmentQuestion;
  signer: FieldAssignmentSigner;
  /** @nullable */
  continuedFieldId: string | null;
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

export interface FormApplicabilityInput {
  stateCodes?: string[];
  propertyTypes?: FormApplicabilityInputPropertyTypesItem[];
  financingTypes?: FormApplicabilityInputFinancingTypesItem[];
  /** @nullable */
  hasHoa?: boolean | null;
  /**
   * @minimum 1800
   * @maximum 2200
   * @nullable
   */
  builtBeforeYear?: number | null;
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

export interface AssignedValueInput {
  /** @maxLength 500 */
  name: string;
  /**
   * @maxLength 500
   * @nullable
   */
  option?: string | null;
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

export interface AssignedQuestionInput {
  /** @maxLength 200 */
  label: string;
  answerType: AssignedQuestionInputAnswerType;
  /**
   * @maxLength 200
   * @nullable
   */
  optionLabel?: string | null;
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

/**
 * @nullable
 */
export type FieldAssignmentInputValueAnyOf = { [key: string]: unknown } | null;

export type FieldAssignmentInputValue = AssignedValueInput | FieldAssignmentInputValueAnyOf;

/**
 * @nullable
 */
export type FieldAssignmentInputQuestionAnyOf = { [key: string]: unknown } | null;

export type FieldAssignmentInputQuestion = AssignedQuestionInput | FieldAssignmentInputQuestionAnyOf;

/**
 * @nullable
 */
export type FieldAssignmentInputSignerAnyOf = { [key: string]: unknown } | null;

export type FieldAssignmentInputSigner = AssignedSignerInput | FieldAssignmentInputSignerAnyOf;

export interface FieldAssignmentInput {
  /** @maxLength 500 */
  fieldId: string;
  value?: FieldAssignmentInputValue;
  question?: FieldAssignmentInputQuestion;
  signer?: FieldAssignmentInputSigner;
  /**
   * @maxLength 500
   * @nullable
   */
  continuedFieldId?: string | null;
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

export interface Home {
  hasTransactions: boolean;
  activeTransactionCount: number;
  underContractCents: number;
  deadlines: Deadline[];
  hasMoreDueDeadlines: boolean;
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

/**
 * @nullable
 */
export type MlsConnectionTestFailure = typeof MlsConnectionTestFailure[keyof typeof MlsConnectionTestFailure] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MlsConnectionTestFailure = {
  forbidden_address: 'forbidden_address',
  unreachable: 'unreachable',
  timeout: 'timeout',
  credentials_rejected: 'credentials_rejected',
  token_endpoint_invalid: 'token_endpoint_invalid',
  access_denied: 'access_denied',
  resource_not_found: 'resource_not_found',
  query_rejected: 'query_rejected',
  rate_limited: 'rate_limited',
  server_error: 'server_error',
  invalid_response: 'invalid_response',
  response_too_large: 'response_too_large',
  empty_feed: 'empty_feed',
  ambiguous_listing: 'ambiguous_listing',
} as const;

export interface MlsConnection {
  id: string;
  name: string;
  vendor: MlsConnectionVendor;
  baseUrl: string;
  /** @nullable */
  tokenUrl: string | null;
  /** @nullable */
  clientId: string | null;
  /** @nullable */
  originatingSystemName: string | null;
  /** @nullable */
  listingIdPrefix: string | null;
  /** @nullable */
  testedAt: string | null;
  /** @nullable */
  testFailure: MlsConnectionTestFailure;
  memberCount: number;
}

export interface MlsConnectionPage {
  items: MlsConnection[];
  /** @nullable */
  nextCursor: string | null;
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

export interface MlsConnectionInput {
  /** @maxLength 200 */
  name: string;
  vendor: MlsConnectionInputVendor;
  /** @maxLength 500 */
  baseUrl: string;
  /**
   * @maxLength 4096
   * @nullable
   */
  secret?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  tokenUrl?: string | null;
  /**
   * @maxLength 200
   * @nullable
   */
  clientId?: string | null;
  /**
   * @maxLength 200
   * @nullable
   */
  originatingSystemName?: string | null;
  /**
   * @maxLength 200
   * @nullable
   */
  listingIdPrefix?: string | null;
}

export interface MlsMember {
  id: string;
  name: string;
  officeName: string;
  /** @nullable */
  connectionId: string | null;
  /** @nullable */
  mlsMemberId: string | null;
}

export interface MlsMemberPage {
  items: MlsMember[];
  /** @nullable */
  nextCursor: string | null;
}

export interface MlsMemberInput {
  /** @nullable */
  connectionId?: string | null;
  /**
   * @maxLength 200
   * @nullable
   */
  mlsMemberId?: string | null;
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

/**
 * @nullable
 */
export type ListingDocumentFileAnyOf = { [key: string]: unknown } | null;

export type ListingDocumentFile = ListingDocumentFileAnyOf | StoredFile;

export interface ListingDocument {
  id: string;
  title: string;
  kind: ListingDocumentKind;
  isRequired: boolean;
  /** @nullable */
  reason: string | null;
  file: ListingDocumentFile;
  /** @nullable */
  readError: string | null;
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

export interface Listing {
  id: string;
  mlsNumber: string;
  mlsName: string;
  fetchedAt: string;
  status: ListingStatus;
  /** @nullable */
  address: string | null;
  /** @nullable */
  city: string | null;
  /** @nullable */
  stateCode: string | null;
  /** @nullable */
  postalCode: string | null;
  /** @nullable */
  county: string | null;
  /** @nullable */
  latitude: number | null;
  /** @nullable */
  longitude: number | null;
  /** @nullable */
  listPriceCents: number | null;
  /** @nullable */
  parcelNumber: string | null;
  /** @nullable */
  legalDescription: string | null;
  /** @nullable */
  inclusions: string | null;
  /** @nullable */
  exclusions: string | null;
  /** @nullable */
  ownerName: string | null;
  listingTerms: string[];
  /** @nullable */
  propertySubType: string | null;
  /** @nullable */
  yearBuilt: number | null;
  /** @nullable */
  hasHoa: boolean | null;
  /** @nullable */
  hasWell: boolean | null;
  /** @nullable */
  hasSeptic: boolean | null;
  /** @nullable */
  bedroomCount: number | null;
  /** @nullable */
  bathroomCount: number | null;
  /** @nullable */
  livingAreaSquareFeet: number | null;
  /** @nullable */
  daysOnMarket: number | null;
  /** @nullable */
  onMarketOn: string | null;
  /** @nullable */
  listAgentName: string | null;
  /** @nullable */
  listAgentEmail: string | null;
  /** @nullable */
  listAgentPhone: string | null;
  /** @nullable */
  listAgentLicenseNumber: string | null;
  /** @nullable */
  listOfficeName: string | null;
  hasPhoto: boolean;
  documents: ListingDocument[];
}

export type InboxNotificationKind = typeof InboxNotificationKind[keyof typeof InboxNotificationKind];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const InboxNotificationKind = {
  deadline_reminder: 'deadline_reminder',
  offer_expiring: 'offer_expiring',
  offer_update: 'offer_update',
  signature_update: 'signature_update',
  delivery_failure: 'delivery_failure',
} as const;

export interface InboxNotification {
  id: string;
  kind: InboxNotificationKind;
  title: string;
  body: string;
  /** @nullable */
  linkPath: string | null;
  /** @nullable */
  readAt: string | null;
  createdAt: string;
}

export interface InboxNotificationPage {
  items: InboxNotification[];
  /** @nullable */
  nextCursor: string | null;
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
  delivery_failure: 'delivery_failure',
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
  delivery_failure: 'delivery_failure',
} as const;

export interface ChannelSettingsInput {
  kind: ChannelSettingsInputKind;
  emailEnabled: boolean;
  smsEnabled: boolean;
}

export interface OfferCreationInput {
  /** @nullable */
  buyerAgreementId?: string | null;
  /** @nullable */
  sourceOfferId?: string | null;
  /** @nullable */
  id?: string | null;
  /** @nullable */
  transactionId?: string | null;
  /**
   * @maxLength 40
   * @nullable
   */
  mlsNumber?: string | null;
}

export type OfferPartyEntityType = typeof OfferPartyEntityType[keyof typeof OfferPartyEntityType];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferPartyEntityType = {
  person: 'person',
  trust: 'trust',
  company: 'company',
} as const;

export interface OfferParty {
  name: string;
  entityType: OfferPartyEntityType;
  /** @nullable */
  signerName: string | null;
  /** @nullable */
  email: string | null;
  /** @nullable */
  phone: string | null;
  /** @nullable */
  mailingAddress: string | null;
}

export interface OfferAgent {
  /** @nullable */
  name: string | null;
  /** @nullable */
  licenseNumber: string | null;
  /** @nullable */
  email: string | null;
  /** @nullable */
  phone: string | null;
  /** @nullable */
  brokerageName: string | null;
  /** @nullable */
  brokerageLicenseNumber: string | null;
}

/**
 * @nullable
 */
export type OfferPropertyKind = typeof OfferPropertyKind[keyof typeof OfferPropertyKind] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferPropertyKind = {
  single_family: 'single_family',
  townhouse: 'townhouse',
  condominium: 'condominium',
  multi_family: 'multi_family',
  land: 'land',
  other: 'other',
} as const;

export interface OfferProperty {
  /** @nullable */
  address: string | null;
  /** @nullable */
  city: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  stateCode: string | null;
  /** @nullable */
  postalCode: string | null;
  /** @nullable */
  county: string | null;
  /** @nullable */
  parcelNumber: string | null;
  /**
   * @maxLength 10000
   * @nullable
   */
  legalDescription: string | null;
  /** @nullable */
  kind: OfferPropertyKind;
  /**
   * @minimum 0
   * @maximum 9999
   * @nullable
   */
  yearBuilt: number | null;
  /** @nullable */
  hasHoa: boolean | null;
  /** @nullable */
  hasWell: boolean | null;
  /** @nullable */
  hasSeptic: boolean | null;
  /**
   * @maxLength 10000
   * @nullable
   */
  inclusions: string | null;
  /**
   * @maxLength 10000
   * @nullable
   */
  exclusions: string | null;
}

/**
 * @nullable
 */
export type ContingencyChoice = typeof ContingencyChoice[keyof typeof ContingencyChoice] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ContingencyChoice = {
  included: 'included',
  waived: 'waived',
} as const;

export interface Contingency {
  /** @nullable */
  choice: ContingencyChoice;
  /**
   * @minimum 0
   * @maximum 365
   * @nullable
   */
  dayCount: number | null;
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

/**
 * @nullable
 */
export type OfferTermsTitleVesting = typeof OfferTermsTitleVesting[keyof typeof OfferTermsTitleVesting] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferTermsTitleVesting = {
  sole_owner: 'sole_owner',
  joint_tenants: 'joint_tenants',
  tenants_in_common: 'tenants_in_common',
} as const;

export type OfferTermsCompensationPayer = typeof OfferTermsCompensationPayer[keyof typeof OfferTermsCompensationPayer];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferTermsCompensationPayer = {
  seller: 'seller',
  listing_broker: 'listing_broker',
  buyer: 'buyer',
} as const;

/**
 * @nullable
 */
export type OfferTermsFinancing = typeof OfferTermsFinancing[keyof typeof OfferTermsFinancing] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferTermsFinancing = {
  cash: 'cash',
  conventional: 'conventional',
  fha: 'fha',
  va: 'va',
  other: 'other',
} as const;

/**
 * @nullable
 */
export type OfferTermsOtherFinancing = typeof OfferTermsOtherFinancing[keyof typeof OfferTermsOtherFinancing] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferTermsOtherFinancing = {
  usda: 'usda',
  seller_financing: 'seller_financing',
  assumption: 'assumption',
} as const;

export type OfferTermsFormAnswers = {[key: string]: string};

export interface OfferTerms {
  buyers: OfferParty[];
  sellers: OfferParty[];
  /** @nullable */
  titleVesting: OfferTermsTitleVesting;
  buyerAgent: OfferAgent;
  listingAgent: OfferAgent;
  property: OfferProperty;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  priceCents: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  sellerConcessionCents: number | null;
  /**
   * @minimum 0
   * @maximum 10000
   * @nullable
   */
  compensationBasisPoints: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  compensationCents: number | null;
  compensationPayer: OfferTermsCompensationPayer;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  escalationIncrementCents: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  escalationCapCents: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  earnestCents: number | null;
  /** @nullable */
  earnestHolder: string | null;
  /**
   * @minimum 0
   * @maximum 365
   * @nullable
   */
  earnestDayCount: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  optionFeeCents: number | null;
  /**
   * @minimum 0
   * @maximum 365
   * @nullable
   */
  optionDayCount: number | null;
  /** @nullable */
  financing: OfferTermsFinancing;
  /** @nullable */
  otherFinancing: OfferTermsOtherFinancing;
  /**
   * @minimum 0
   * @maximum 10000
   * @nullable
   */
  downPaymentBasisPoints: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  downPaymentCents: number | null;
  /**
   * @minimum 1
   * @maximum 50
   * @nullable
   */
  loanTermYears: number | null;
  /**
   * @minimum 0
   * @maximum 10000
   * @nullable
   */
  rateCapBasisPoints: number | null;
  contingencies: Contingencies;
  hasHomeToSell: boolean;
  /** @nullable */
  homeToSellAddress: string | null;
  /** @nullable */
  closeDate: string | null;
  /** @nullable */
  possessionOn: string | null;
  /** @nullable */
  expiresAt: string | null;
  /**
   * @maxLength 10000
   * @nullable
   */
  additionalTerms: string | null;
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

export interface OfferListing {
  id: string;
  status: OfferListingStatus;
  /** @nullable */
  listPriceCents: number | null;
  /** @nullable */
  daysOnMarket: number | null;
  hasPhoto: boolean;
}

export interface MatchedBuyerAgreement {
  id: string;
  isSigned: boolean;
  /** @nullable */
  compensationBasisPoints: number | null;
  /** @nullable */
  compensationCents: number | null;
}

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
   * @nullable
   */
  compensationBasisPoints: number | null;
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

export interface PeriodEnd {
  dueOn: string;
  explanation: string;
  /** @nullable */
  nonBusinessDayLabel: string | null;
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

/**
 * @nullable
 */
export type ApplicableContingencyPeriodEndAnyOf = { [key: string]: unknown } | null;

export type ApplicableContingencyPeriodEnd = PeriodEnd | ApplicableContingencyPeriodEndAnyOf;

export interface ApplicableContingency {
  kind: ApplicableContingencyKind;
  field: string;
  label: string;
  isWaivable: boolean;
  /** @nullable */
  fixedPeriodText: string | null;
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

export interface OfferDocumentRow {
  id: string;
  source: OfferDocumentRowSource;
  title: string;
  reason: string;
  isRequired: boolean;
  isRemoved: boolean;
  isPendingUpload: boolean;
  lacksFile: boolean;
  /** @nullable */
  readError: string | null;
  /** @nullable */
  fileId: string | null;
  /** @nullable */
  mimeType: string | null;
  /** @nullable */
  pageCount: number | null;
  /** @nullable */
  clauseText: string | null;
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

export interface Finding {
  severity: FindingSeverity;
  code: string;
  step: FindingStep;
  field: string;
  message: string;
  /** @nullable */
  source: string | null;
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

export type OfferDraftMlsCheckStatus = typeof OfferDraftMlsCheckStatus[keyof typeof OfferDraftMlsCheckStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferDraftMlsCheckStatus = {
  checked: 'checked',
  no_mls_number: 'no_mls_number',
  not_found: 'not_found',
  not_connected: 'not_connected',
  unavailable: 'unavailable',
} as const;

/**
 * @nullable
 */
export type OfferDraftListingAnyOf = { [key: string]: unknown } | null;

export type OfferDraftListing = OfferListing | OfferDraftListingAnyOf;

/**
 * @nullable
 */
export type OfferDraftBuyerAgreementAnyOf = { [key: string]: unknown } | null;

export type OfferDraftBuyerAgreement = MatchedBuyerAgreement | OfferDraftBuyerAgreementAnyOf;

/**
 * @nullable
 */
export type OfferDraftEarnestPeriodEndAnyOf = { [key: string]: unknown } | null;

export type OfferDraftEarnestPeriodEnd = PeriodEnd | OfferDraftEarnestPeriodEndAnyOf;

/**
 * @nullable
 */
export type OfferDraftOptionPeriodEndAnyOf = { [key: string]: unknown } | null;

export type OfferDraftOptionPeriodEnd = PeriodEnd | OfferDraftOptionPeriodEndAnyOf;

export interface OfferDraft {
  id: string;
  status: OfferDraftStatus;
  /** @nullable */
  transactionId: string | null;
  draftRevision: number;
  nextVersionNumber: number;
  timezone: string;
  terms: OfferTerms;
  /** @nullable */
  mlsNumber: string | null;
  mlsCheckStatus: OfferDraftMlsCheckStatus;
  listing: OfferDraftListing;
  buyerAgreement: OfferDraftBuyerAgreement;
  defaults: OfferDefaults;
  amounts: OfferAmounts;
  /** @nullable */
  suggestedEarnestCents: number | null;
  earnestPeriodEnd: OfferDraftEarnestPeriodEnd;
  optionPeriodEnd: OfferDraftOptionPeriodEnd;
  hasOptionPeriod: boolean;
  allowsEscalation: boolean;
  financingOptions: FinancingOption[];
  /** @nullable */
  financingLabel: string | null;
  contingencies: ApplicableContingency[];
  /** @nullable */
  closingDayLabel: string | null;
  documents: OfferDocumentRow[];
  findings: Finding[];
  passedCheckLabels: string[];
  /** @nullable */
  summaryReason: string | null;
  updatedAt: string;
}

export interface BuyerSuggestion {
  names: string[];
  description: string;
  /** @nullable */
  buyerAgreementId: string | null;
  /** @nullable */
  sourceOfferId: string | null;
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

export interface OfferPartyInput {
  /** @maxLength 500 */
  name?: string;
  entityType?: OfferPartyInputEntityType;
  /**
   * @maxLength 500
   * @nullable
   */
  signerName?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  email?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  phone?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  mailingAddress?: string | null;
}

export interface OfferAgentInput {
  /**
   * @maxLength 500
   * @nullable
   */
  name?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  licenseNumber?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  email?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  phone?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  brokerageName?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  brokerageLicenseNumber?: string | null;
}

/**
 * @nullable
 */
export type OfferPropertyInputKind = typeof OfferPropertyInputKind[keyof typeof OfferPropertyInputKind] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferPropertyInputKind = {
  single_family: 'single_family',
  townhouse: 'townhouse',
  condominium: 'condominium',
  multi_family: 'multi_family',
  land: 'land',
  other: 'other',
} as const;

export interface OfferPropertyInput {
  /**
   * @maxLength 500
   * @nullable
   */
  address?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  city?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  stateCode?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  postalCode?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  county?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  parcelNumber?: string | null;
  /**
   * @maxLength 10000
   * @nullable
   */
  legalDescription?: string | null;
  /** @nullable */
  kind?: OfferPropertyInputKind;
  /**
   * @minimum 0
   * @maximum 9999
   * @nullable
   */
  yearBuilt?: number | null;
  /** @nullable */
  hasHoa?: boolean | null;
  /** @nullable */
  hasWell?: boolean | null;
  /** @nullable */
  hasSeptic?: boolean | null;
  /**
   * @maxLength 10000
   * @nullable
   */
  inclusions?: string | null;
  /**
   * @maxLength 10000
   * @nullable
   */
  exclusions?: string | null;
}

/**
 * @nullable
 */
export type ContingencyInputChoice = typeof ContingencyInputChoice[keyof typeof ContingencyInputChoice] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ContingencyInputChoice = {
  included: 'included',
  waived: 'waived',
} as const;

export interface ContingencyInput {
  /** @nullable */
  choice?: ContingencyInputChoice;
  /**
   * @minimum 0
   * @maximum 365
   * @nullable
   */
  dayCount?: number | null;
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

/**
 * @nullable
 */
export type OfferTermsInputTitleVesting = typeof OfferTermsInputTitleVesting[keyof typeof OfferTermsInputTitleVesting] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferTermsInputTitleVesting = {
  sole_owner: 'sole_owner',
  joint_tenants: 'joint_tenants',
  tenants_in_common: 'tenants_in_common',
} as const;

export type OfferTermsInputCompensationPayer = typeof OfferTermsInputCompensationPayer[keyof typeof OfferTermsInputCompensationPayer];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferTermsInputCompensationPayer = {
  seller: 'seller',
  listing_broker: 'listing_broker',
  buyer: 'buyer',
} as const;

/**
 * @nullable
 */
export type OfferTermsInputFinancing = typeof OfferTermsInputFinancing[keyof typeof OfferTermsInputFinancing] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferTermsInputFinancing = {
  cash: 'cash',
  conventional: 'conventional',
  fha: 'fha',
  va: 'va',
  other: 'other',
} as const;

/**
 * @nullable
 */
export type OfferTermsInputOtherFinancing = typeof OfferTermsInputOtherFinancing[keyof typeof OfferTermsInputOtherFinancing] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferTermsInputOtherFinancing = {
  usda: 'usda',
  seller_financing: 'seller_financing',
  assumption: 'assumption',
} as const;

export type OfferTermsInputFormAnswers = {[key: string]: string};

export interface OfferTermsInput {
  buyers?: OfferPartyInput[];
  sellers?: OfferPartyInput[];
  /** @nullable */
  titleVesting?: OfferTermsInputTitleVesting;
  buyerAgent?: OfferAgentInput;
  listingAgent?: OfferAgentInput;
  property?: OfferPropertyInput;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  priceCents?: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  sellerConcessionCents?: number | null;
  /**
   * @minimum 0
   * @maximum 10000
   * @nullable
   */
  compensationBasisPoints?: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  compensationCents?: number | null;
  compensationPayer?: OfferTermsInputCompensationPayer;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  escalationIncrementCents?: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  escalationCapCents?: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  earnestCents?: number | null;
  /**
   * @maxLength 500
   * @nullable
   */
  earnestHolder?: string | null;
  /**
   * @minimum 0
   * @maximum 365
   * @nullable
   */
  earnestDayCount?: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  optionFeeCents?: number | null;
  /**
   * @minimum 0
   * @maximum 365
   * @nullable
   */
  optionDayCount?: number | null;
  /** @nullable */
  financing?: OfferTermsInputFinancing;
  /** @nullable */
  otherFinancing?: OfferTermsInputOtherFinancing;
  /**
   * @minimum 0
   * @maximum 10000
   * @nullable
   */
  downPaymentBasisPoints?: number | null;
  /**
   * @minimum 0
   * @maximum 100000000000
   * @nullable
   */
  downPaymentCents?: number | null;
  /**
   * @minimum 1
   * @maximum 50
   * @nullable
   */
  loanTermYears?: number | null;
  /**
   * @minimum 0
   * @maximum 10000
   * @nullable
   */
  rateCapBasisPoints?: number | null;
  contingencies?: ContingenciesInput;
  hasHomeToSell?: boolean;
  /**
   * @maxLength 500
   * @nullable
   */
  homeToSellAddress?: string | null;
  /** @nullable */
  closeDate?: string | null;
  /** @nullable */
  possessionOn?: string | null;
  /** @nullable */
  expiresAt?: string | null;
  /**
   * @maxLength 10000
   * @nullable
   */
  additionalTerms?: string | null;
  formAnswers?: OfferTermsInputFormAnswers;
}

export interface OfferDraftInput {
  terms: OfferTermsInput;
  draftRevision: number;
}

export interface MlsCheckInput {
  /**
   * @maxLength 40
   * @nullable
   */
  mlsNumber?: string | null;
}

export interface BuyerSourceInput {
  /** @nullable */
  buyerAgreementId?: string | null;
  /** @nullable */
  sourceOfferId?: string | null;
}

export interface GenerationInput {
  /** @nullable */
  id?: string | null;
  acknowledgedWarningCodes?: string[];
}

export interface TermChange {
  field: string;
  label: string;
  oldText: string;
  newText: string;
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

/**
 * @nullable
 */
export type OfferVersionDetailDeliveryStatus = typeof OfferVersionDetailDeliveryStatus[keyof typeof OfferVersionDetailDeliveryStatus] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferVersionDetailDeliveryStatus = {
  queued: 'queued',
  sending: 'sending',
  sent: 'sent',
  failed: 'failed',
  cancelled: 'cancelled',
} as const;

export interface OfferVersionDetail {
  id: string;
  offerId: string;
  number: number;
  title: string;
  authorSide: OfferVersionDetailAuthorSide;
  createdAt: string;
  terms: OfferTerms;
  changes: TermChange[];
  acknowledgedWarnings: string[];
  packetStatus: OfferVersionDetailPacketStatus;
  /** @nullable */
  failureMessage: string | null;
  isSummary: boolean;
  /** @nullable */
  fileId: string | null;
  /** @nullable */
  mimeType: string | null;
  /** @nullable */
  pageCount: number | null;
  isSigned: boolean;
  hasExecutedCopy: boolean;
  isAttached: boolean;
  /** @nullable */
  exchangedAt: string | null;
  /** @nullable */
  recipientEmail: string | null;
  /** @nullable */
  deliveryStatus: OfferVersionDetailDeliveryStatus;
}

/**
 * @nullable
 */
export type GenerationResultVersionAnyOf = { [key: string]: unknown } | null;

export type GenerationResultVersion = OfferVersionDetail | GenerationResultVersionAnyOf;

export interface GenerationResult {
  version: GenerationResultVersion;
  draft: OfferDraft;
}

export interface OfferDocumentChoiceInput {
  /** @nullable */
  isRemoved?: boolean | null;
  /** @nullable */
  isPendingUpload?: boolean | null;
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

/**
 * @nullable
 */
export type OfferSummaryTurn = typeof OfferSummaryTurn[keyof typeof OfferSummaryTurn] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferSummaryTurn = {
  buyer: 'buyer',
  seller: 'seller',
} as const;

/**
 * @nullable
 */
export type OfferSummaryFinancing = typeof OfferSummaryFinancing[keyof typeof OfferSummaryFinancing] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferSummaryFinancing = {
  cash: 'cash',
  conventional: 'conventional',
  fha: 'fha',
  va: 'va',
  other: 'other',
} as const;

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

export interface OfferSummary {
  id: string;
  status: OfferSummaryStatus;
  /** @nullable */
  turn: OfferSummaryTurn;
  ownerId: string;
  ownerName: string;
  /** @nullable */
  transactionId: string | null;
  timezone: string;
  /** @nullable */
  address: string | null;
  /** @nullable */
  city: string | null;
  /** @nullable */
  mlsNumber: string | null;
  /** @nullable */
  listingId: string | null;
  hasPhoto: boolean;
  /** @nullable */
  bedroomCount: number | null;
  /** @nullable */
  bathroomCount: number | null;
  buyers: string[];
  /** @nullable */
  priceCents: number | null;
  /** @nullable */
  earnestCents: number | null;
  /** @nullable */
  financing: OfferSummaryFinancing;
  /** @nullable */
  financingLabel: string | null;
  contingencies: OfferSummaryContingenciesItem[];
  /** @nullable */
  closeDate: string | null;
  /** @nullable */
  expiresAt: string | null;
  /** @nullable */
  counterPriceCents: number | null;
  /** @nullable */
  acceptedOn: string | null;
  updatedAt: string;
}

export interface OfferSummaryPage {
  items: OfferSummary[];
  /** @nullable */
  nextCursor: string | null;
}

export interface OfferCounts {
  drafts: number;
  awaitingAnswer: number;
  accepted: number;
  ended: number;
}

export interface TermLine {
  field: string;
  label: string;
  /** @nullable */
  text: string | null;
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

/**
 * @nullable
 */
export type OfferDetailTurn = typeof OfferDetailTurn[keyof typeof OfferDetailTurn] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferDetailTurn = {
  buyer: 'buyer',
  seller: 'seller',
} as const;

/**
 * @nullable
 */
export type OfferDetailFinancing = typeof OfferDetailFinancing[keyof typeof OfferDetailFinancing] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OfferDetailFinancing = {
  cash: 'cash',
  conventional: 'conventional',
  fha: 'fha',
  va: 'va',
  other: 'other',
} as const;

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

export interface OfferDetail {
  id: string;
  status: OfferDetailStatus;
  /** @nullable */
  turn: OfferDetailTurn;
  ownerId: string;
  ownerName: string;
  /** @nullable */
  transactionId: string | null;
  timezone: string;
  /** @nullable */
  address: string | null;
  /** @nullable */
  city: string | null;
  /** @nullable */
  mlsNumber: string | null;
  /** @nullable */
  listingId: string | null;
  hasPhoto: boolean;
  /** @nullable */
  bedroomCount: number | null;
  /** @nullable */
  bathroomCount: number | null;
  buyers: string[];
  /** @nullable */
  priceCents: number | null;
  /** @nullable */
  earnestCents: number | null;
  /** @nullable */
  financing: OfferDetailFinancing;
  /** @nullable */
  financingLabel: string | null;
  contingencies: OfferDetailContingenciesItem[];
  /** @nullable */
  closeDate: string | null;
  /** @nullable */
  expiresAt: string | null;
  /** @nullable */
  counterPriceCents: number | null;
  /** @nullable */
  acceptedOn: string | null;
  updatedAt: string;
  currentTermLines: TermLine[];
  /** @nullable */
  currentVersionId: string | null;
  /** @nullable */
  openCounterId: string | null;
  counterWarnings: Finding[];
  /** @nullable */
  sendableVersionId: string | null;
  acceptableVersionIds: string[];
  versions: OfferVersionDetail[];
  draftChanges: TermChange[];
  isEditable: boolean;
  isDeletable: boolean;
  /** @nullable */
  listingAgentName: string | null;
  /** @nullable */
  listingAgentEmail: string | null;
  canCancelTransaction: boolean;
  otherOpenOffers: OfferSummary[];
}

export interface CounterInput {
  /** @nullable */
  id?: string | null;
  terms: OfferTermsInput;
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
   * @nullable
   */
  compensationBasisPoints?: number | null;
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

export interface PurchaseAgreementStatus {
  wordingVersion: number;
  pageCount: number;
  /** @nullable */
  approvedAt: string | null;
  /** @nullable */
  approvedByName: string | null;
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

export interface MarkInput {
  /**
   * @maxLength 200
   * @nullable
   */
  text?: string | null;
  strokes?: MarkPointInput[][];
}

/**
 * @nullable
 */
export type SignatureInputSignatureAnyOf = { [key: string]: unknown } | null;

export type SignatureInputSignature = MarkInput | SignatureInputSignatureAnyOf;

/**
 * @nullable
 */
export type SignatureInputInitialsAnyOf = { [key: string]: unknown } | null;

export type SignatureInputInitials = MarkInput | SignatureInputInitialsAnyOf;

export interface SignatureInput {
  hasConsented: boolean;
  signature?: SignatureInputSignature;
  initials?: SignatureInputInitials;
}

export interface DeclineSigningInput {
  /**
   * @maxLength 500
   * @nullable
   */
  reason?: string | null;
}

export type SubjectSignerRole = typeof SubjectSignerRole[keyof typeof SubjectSignerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SubjectSignerRole = {
  buyer: 'buyer',
  seller: 'seller',
  agent: 'agent',
  other: 'other',
} as const;

export interface SubjectSigner {
  role: SubjectSignerRole;
  index: number;
  name: string;
  /** @nullable */
  email: string | null;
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

/**
 * @nullable
 */
export type SignatureSubjectFileAnyOf = { [key: string]: unknown } | null;

export type SignatureSubjectFile = SignatureSubjectFileAnyOf | StoredFile;

export interface SignatureSubject {
  title: string;
  file: SignatureSubjectFile;
  signers: SubjectSigner[];
  positions: SignerPosition[];
  /** @nullable */
  unavailableReason: string | null;
  /** @nullable */
  uploadOnlyReason: string | null;
}

export type SignerRole = typeof SignerRole[keyof typeof SignerRole];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerRole = {
  buyer: 'buyer',
  seller: 'seller',
  agent: 'agent',
  other: 'other',
} as const;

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

export interface Signer {
  id: string;
  role: SignerRole;
  name: string;
  /** @nullable */
  email: string | null;
  method: SignerMethod;
  status: SignerStatus;
  positions: SignerPosition[];
  /** @nullable */
  linkSentAt: string | null;
  isLinkExpired: boolean;
  /** @nullable */
  viewedAt: string | null;
  /** @nullable */
  answeredAt: string | null;
  /** @nullable */
  declineReason: string | null;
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
  /** @nullable */
  completedAt: string | null;
}

/**
 * @nullable
 */
export type SigningStateLatestRequestAnyOf = { [key: string]: unknown } | null;

export type SigningStateLatestRequest = SigningStateLatestRequestAnyOf | SignatureRequest;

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

export type SignerInputMethod = typeof SignerInputMethod[keyof typeof SignerInputMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignerInputMethod = {
  in_person: 'in_person',
  link: 'link',
} as const;

export interface SignerInput {
  role: SignerInputRole;
  index: number;
  /** @maxLength 200 */
  name: string;
  /**
   * @maxLength 254
   * @nullable
   */
  email?: string | null;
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
  /**
   * @maxLength 500
   * @nullable
   */
  message?: string | null;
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

export interface SsoExchangeInput {
  /** @maxLength 500 */
  code: string;
  /** @maxLength 500 */
  codeVerifier: string;
  /**
   * @maxLength 500
   * @nullable
   */
  deviceName?: string | null;
}

export type SsoConnectionProtocol = typeof SsoConnectionProtocol[keyof typeof SsoConnectionProtocol];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SsoConnectionProtocol = {
  oidc: 'oidc',
  oauth2: 'oauth2',
  saml: 'saml',
} as const;

export interface SsoConnection {
  protocol: SsoConnectionProtocol;
  /** @nullable */
  clientId: string | null;
  hasClientSecret: boolean;
  /** @nullable */
  issuerUrl: string | null;
  /** @nullable */
  authorizationUrl: string | null;
  /** @nullable */
  tokenUrl: string | null;
  /** @nullable */
  userinfoUrl: string | null;
  /** @nullable */
  scope: string | null;
  /** @nullable */
  subjectField: string | null;
  /** @nullable */
  emailField: string | null;
  /** @nullable */
  metadataUrl: string | null;
  /** @nullable */
  metadataXml: string | null;
  /** @nullable */
  testedAt: string | null;
  /** @nullable */
  lastSuccessAt: string | null;
  /** @nullable */
  lastErrorAt: string | null;
  /** @nullable */
  lastError: string | null;
}

/**
 * @nullable
 */
export type SsoSettingsConnectionAnyOf = { [key: string]: unknown } | null;

export type SsoSettingsConnection = SsoSettingsConnectionAnyOf | SsoConnection;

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

export interface SsoConnectionInput {
  protocol: SsoConnectionInputProtocol;
  /**
   * @maxLength 500
   * @nullable
   */
  clientId?: string | null;
  /**
   * @minLength 1
   * @maxLength 4096
   * @nullable
   */
  clientSecret?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  issuerUrl?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  authorizationUrl?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  tokenUrl?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  userinfoUrl?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  scope?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  subjectField?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  emailField?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  metadataUrl?: string | null;
  /**
   * @maxLength 200000
   * @nullable
   */
  metadataXml?: string | null;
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

/**
 * @nullable
 */
export type ChecklistItemResponsibleParty = typeof ChecklistItemResponsibleParty[keyof typeof ChecklistItemResponsibleParty] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChecklistItemResponsibleParty = {
  seller: 'seller',
  buyer: 'buyer',
} as const;

export interface ChecklistItem {
  id: string;
  label: string;
  required: boolean;
  status: ChecklistItemStatus;
  milestone: ChecklistItemMilestone;
  /** @nullable */
  responsibleParty: ChecklistItemResponsibleParty;
  /** @nullable */
  jurisdiction: string | null;
  /** @nullable */
  dueOn: string | null;
  /** @nullable */
  validDayCount: number | null;
  /** @nullable */
  issuedOn: string | null;
  /** @nullable */
  expiresOn: string | null;
  expiresBeforeClosing: boolean;
  /** @nullable */
  note: string | null;
  /** @nullable */
  documentId: string | null;
  /** @nullable */
  documentName: string | null;
}

export interface ChecklistItemPage {
  items: ChecklistItem[];
  /** @nullable */
  nextCursor: string | null;
}

export type TimeOfSaleItemInputMilestone = typeof TimeOfSaleItemInputMilestone[keyof typeof TimeOfSaleItemInputMilestone];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleItemInputMilestone = {
  before_marketing: 'before_marketing',
  before_contract: 'before_contract',
  before_option_end: 'before_option_end',
  before_closing: 'before_closing',
} as const;

/**
 * @nullable
 */
export type TimeOfSaleItemInputResponsibleParty = typeof TimeOfSaleItemInputResponsibleParty[keyof typeof TimeOfSaleItemInputResponsibleParty] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleItemInputResponsibleParty = {
  seller: 'seller',
  buyer: 'buyer',
} as const;

export interface TimeOfSaleItemInput {
  /** @maxLength 200 */
  label: string;
  required?: boolean;
  milestone?: TimeOfSaleItemInputMilestone;
  /** @nullable */
  responsibleParty?: TimeOfSaleItemInputResponsibleParty;
}

export type TimeOfSaleItemPatchInputStatus = typeof TimeOfSaleItemPatchInputStatus[keyof typeof TimeOfSaleItemPatchInputStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleItemPatchInputStatus = {
  open: 'open',
  done: 'done',
  waived: 'waived',
} as const;

export interface TimeOfSaleItemPatchInput {
  status?: TimeOfSaleItemPatchInputStatus;
  /** @nullable */
  issuedOn?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  note?: string | null;
  /** @nullable */
  documentId?: string | null;
}

export type TimeOfSaleRuleCondition = typeof TimeOfSaleRuleCondition[keyof typeof TimeOfSaleRuleCondition];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleRuleCondition = {
  always: 'always',
  has_septic: 'has_septic',
  has_well: 'has_well',
  has_hoa: 'has_hoa',
} as const;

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

export interface TimeOfSaleRule {
  id: string;
  label: string;
  stateCode: string;
  /** @nullable */
  county: string | null;
  /** @nullable */
  city: string | null;
  condition: TimeOfSaleRuleCondition;
  /** @nullable */
  minAgeYears: number | null;
  milestone: TimeOfSaleRuleMilestone;
  responsibleParty: TimeOfSaleRuleResponsibleParty;
  required: boolean;
  /** @nullable */
  validDayCount: number | null;
}

export interface TimeOfSaleRulePage {
  items: TimeOfSaleRule[];
  /** @nullable */
  nextCursor: string | null;
}

export type TimeOfSaleRuleInputCondition = typeof TimeOfSaleRuleInputCondition[keyof typeof TimeOfSaleRuleInputCondition];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TimeOfSaleRuleInputCondition = {
  always: 'always',
  has_septic: 'has_septic',
  has_well: 'has_well',
  has_hoa: 'has_hoa',
} as const;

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

export interface TimeOfSaleRuleInput {
  /** @maxLength 200 */
  label: string;
  /** @maxLength 500 */
  stateCode: string;
  /**
   * @maxLength 200
   * @nullable
   */
  county?: string | null;
  /**
   * @maxLength 200
   * @nullable
   */
  city?: string | null;
  condition?: TimeOfSaleRuleInputCondition;
  /**
   * @minimum 1
   * @maximum 300
   * @nullable
   */
  minAgeYears?: number | null;
  milestone: TimeOfSaleRuleInputMilestone;
  responsibleParty?: TimeOfSaleRuleInputResponsibleParty;
  required?: boolean;
  /**
   * @minimum 1
   * @maximum 3650
   * @nullable
   */
  validDayCount?: number | null;
}

export interface TransactionActivity {
  id: string;
  /** @nullable */
  actorName: string | null;
  summary: string;
  createdAt: string;
}

export interface TransactionActivityPage {
  items: TransactionActivity[];
  /** @nullable */
  nextCursor: string | null;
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

export interface Party {
  role: PartyRole;
  name: string;
  /** @nullable */
  company: string | null;
  /** @nullable */
  email: string | null;
  /** @nullable */
  phone: string | null;
  id: string;
  transactionId: string;
}

export interface PartyPage {
  items: Party[];
  /** @nullable */
  nextCursor: string | null;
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

export interface PartyInput {
  role: PartyInputRole;
  /** @maxLength 200 */
  name: string;
  /**
   * @maxLength 200
   * @nullable
   */
  company?: string | null;
  /**
   * @maxLength 254
   * @nullable
   */
  email?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  phone?: string | null;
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

export interface EarlierContact {
  role: EarlierContactRole;
  name: string;
  /** @nullable */
  company: string | null;
  /** @nullable */
  email: string | null;
  /** @nullable */
  phone: string | null;
}

export interface EarlierContactPage {
  items: EarlierContact[];
  /** @nullable */
  nextCursor: string | null;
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

export interface Utility {
  id: string;
  type: UtilityType;
  provider: string;
  /** @nullable */
  accountNote: string | null;
  /** @nullable */
  transferOn: string | null;
}

export interface UtilityPage {
  items: Utility[];
  /** @nullable */
  nextCursor: string | null;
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

export interface UtilityInput {
  type: UtilityInputType;
  /** @maxLength 200 */
  provider: string;
  /**
   * @maxLength 500
   * @nullable
   */
  accountNote?: string | null;
  /** @nullable */
  transferOn?: string | null;
}

export interface OfficePage {
  items: Office[];
  /** @nullable */
  nextCursor: string | null;
}

export interface AddressSuggestion {
  address: string;
  /** @nullable */
  city: string | null;
  stateCode: string;
  /** @nullable */
  postalCode: string | null;
}

export interface AddressSuggestionList {
  items: AddressSuggestion[];
}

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

/**
 * @nullable
 */
export type TransactionOverviewNextDeadlineType = typeof TransactionOverviewNextDeadlineType[keyof typeof TransactionOverviewNextDeadlineType] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionOverviewNextDeadlineType = {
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

export interface TransactionOverview {
  id: string;
  ownerId: string;
  address: string;
  /** @nullable */
  city: string | null;
  stateCode: string;
  /** @nullable */
  postalCode: string | null;
  timezone: string;
  /** @nullable */
  mlsNumber: string | null;
  /** @nullable */
  listingId: string | null;
  hasPhoto: boolean;
  side: TransactionOverviewSide;
  status: TransactionOverviewStatus;
  priceCents: number;
  /** @nullable */
  acceptedOn: string | null;
  /** @nullable */
  closeDate: string | null;
  requiresRetention: boolean;
  /** @nullable */
  county: string | null;
  /** @nullable */
  yearBuilt: number | null;
  /** @nullable */
  bedroomCount: number | null;
  /** @nullable */
  bathroomCount: number | null;
  /** @nullable */
  hasHoa: boolean | null;
  /** @nullable */
  hasWell: boolean | null;
  /** @nullable */
  hasSeptic: boolean | null;
  /** @nullable */
  onMarketOn: string | null;
  createdAt: string;
  updatedAt: string;
  ownerName: string;
  deadlineCount: number;
  doneDeadlineCount: number;
  /** @nullable */
  nextDeadlineTitle: string | null;
  /** @nullable */
  nextDeadlineType: TransactionOverviewNextDeadlineType;
  /** @nullable */
  nextDeadlineDueAt: string | null;
  /** @nullable */
  archivedAt: string | null;
}

export interface TransactionOverviewPage {
  items: TransactionOverview[];
  /** @nullable */
  nextCursor: string | null;
}

export interface TransactionCounts {
  listing: number;
  underContract: number;
  closed: number;
  cancelled: number;
}

export type TransactionInputSide = typeof TransactionInputSide[keyof typeof TransactionInputSide];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionInputSide = {
  buyer: 'buyer',
  seller: 'seller',
} as const;

export interface TransactionInput {
  /** @nullable */
  id?: string | null;
  /** @maxLength 200 */
  address: string;
  /**
   * @maxLength 200
   * @nullable
   */
  city?: string | null;
  /**
   * @maxLength 500
   * @nullable
   */
  stateCode?: string | null;
  /**
   * @maxLength 500
   * @nullable
   * @pattern [0-9]{5}(-?[0-9]{4})?$
   */
  postalCode?: string | null;
  /**
   * @maxLength 40
   * @nullable
   */
  mlsNumber?: string | null;
  side: TransactionInputSide;
  /**
   * @minimum 1
   * @maximum 100000000000
   */
  priceCents: number;
}

export type TransactionPatchInputSide = typeof TransactionPatchInputSide[keyof typeof TransactionPatchInputSide];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TransactionPatchInputSide = {
  buyer: 'buyer',
  seller: 'seller',
} as const;

export interface TransactionPatchInput {
  updatedAt: string;
  /** @maxLength 200 */
  address?: string;
  /**
   * @maxLength 200
   * @nullable
   */
  city?: string | null;
  /** @maxLength 500 */
  stateCode?: string;
  /**
   * @maxLength 500
   * @nullable
   * @pattern [0-9]{5}(-?[0-9]{4})?$
   */
  postalCode?: string | null;
  /**
   * @maxLength 40
   * @nullable
   */
  mlsNumber?: string | null;
  side?: TransactionPatchInputSide;
  /**
   * @minimum 1
   * @maximum 100000000000
   */
  priceCents?: number;
  /**
   * @maxLength 200
   * @nullable
   */
  county?: string | null;
  /**
   * @minimum 1600
   * @maximum 2100
   * @nullable
   */
  yearBuilt?: number | null;
  /**
   * @minimum 0
   * @maximum 99
   * @nullable
   */
  bedroomCount?: number | null;
  /**
   * @minimum 0
   * @maximum 99
   * @nullable
   */
  bathroomCount?: number | null;
  /** @nullable */
  hasHoa?: boolean | null;
  /** @nullable */
  hasWell?: boolean | null;
  /** @nullable */
  hasSeptic?: boolean | null;
}

export type StatusChangeInputStatus = typeof StatusChangeInputStatus[keyof typeof StatusChangeInputStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const StatusChangeInputStatus = {
  listing: 'listing',
  under_contract: 'under_contract',
  closed: 'closed',
  cancelled: 'cancelled',
} as const;

export interface StatusChangeInput {
  status: StatusChangeInputStatus;
  /** @nullable */
  closedOn?: string | null;
  allowsOpenItems?: boolean;
}

/**
 * @nullable
 */
export type UnderContractInputFormOverrideAnyOf = { [key: string]: unknown } | null;

export type UnderContractInputFormOverride = CountingOverrideInput | UnderContractInputFormOverrideAnyOf;

export interface UnderContractInput {
  acceptedOn: string;
  closeDate: string;
  periods?: TimelinePeriodInput[];
  /** @nullable */
  closingTime?: string | null;
  formOverride?: UnderContractInputFormOverride;
  /**
   * @minimum 1
   * @maximum 100000000000
   * @nullable
   */
  priceCents?: number | null;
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
 * @nullable
 */
cursor?: string | null;
};

export type ListPasskeysParams = {
/**
 * @maxLength 500
 * @nullable
 */
cursor?: string | null;
};

export type GetLocalityParams = {
/**
 * @maxLength 500
 */
postalCode: string;
};

export type ListBuyerAgreementsParams = {
/**
 * @maxLength 500
 * @nullable
 */
cursor?: string | null;
/**
 * @maxLength 500
 */
search?: string;
};

export type ListAgendaDeadlinesParams = {
/**
 * @maxLength 500
 * @nullable
 */
cursor?: string | null;
};

export type ListTransactionDocumentsParams = {
/**
 * @maxLength 500
 * @nullable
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
 * @nullable
 */
cursor?: string | null;
};

export type ListMlsConnectionsParams = {
/**
 * @maxLength 500
 * @nullable
 */
cursor?: string | null;
};

export type ListMlsMembersParams = {
/**
 * @maxLength 500
 * @nullable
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

export type ListNotificationsParams = {
/**
 * @maxLength 500
 * @nullable
 */
cursor?: string | null;
};

export type ListOffersParams = {
/**
 * @maxLength 500
 * @nullable
 */
cursor?: string | null;
/**
 * @nullable
 */
group?: ListOffersGroup;
/**
 * @nullable
 */
transactionId?: string | null;
isOwn?: boolean;
};

export type ListOffersGroup = typeof ListOffersGroup[keyof typeof ListOffersGroup] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListOffersGroup = {
  drafts: 'drafts',
  awaiting_answer: 'awaiting_answer',
  accepted: 'accepted',
  ended: 'ended',
} as const;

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
 * @nullable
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
 * @nullable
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
 * @nullable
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
 * @nullable
 */
cursor?: string | null;
/**
 * @maxLength 500
 */
search?: string;
/**
 * @nullable
 */
ownerId?: string | null;
/**
 * @nullable
 */
officeId?: string | null;
/**
 * @nullable
 */
status?: ListTransactionsStatus;
};

export type ListTransactionsStatus = typeof ListTransactionsStatus[keyof typeof ListTransactionsStatus] | null;


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListTransactionsStatus = {
  listing: 'listing',
  under_contract: 'under_contract',
  closed: 'closed',
  cancelled: 'cancelled',
} as const;

export type CountTransactionsParams = {
/**
 * @maxLength 500
 */
search?: string;
/**
 * @nullable
 */
ownerId?: string | null;
/**
 * @nullable
 */
officeId?: string | null;
};

