import {
  ChecklistItemMilestone,
  TimeOfSaleRuleCondition,
  TimeOfSaleRuleResponsibleParty,
} from '@/api/generated/api.schemas';

export const MILESTONE_LABELS: Record<ChecklistItemMilestone, string> = {
  before_marketing: 'Before marketing',
  before_contract: 'Before contract',
  before_option_end: '3 days before the option ends',
  before_closing: 'Before closing',
};

export const CONDITION_LABELS: Record<TimeOfSaleRuleCondition, string> = {
  always: 'Every home',
  has_septic: 'With septic',
  has_well: 'With a well',
  has_hoa: 'With an HOA',
};

export const RESPONSIBLE_PARTY_LABELS: Record<TimeOfSaleRuleResponsibleParty, string> = {
  seller: 'Seller',
  buyer: 'Buyer',
};

export const MILESTONE_OPTIONS = Object.values(ChecklistItemMilestone).map((value) => ({
  value,
  label: MILESTONE_LABELS[value],
}));

export const CONDITION_OPTIONS = Object.values(TimeOfSaleRuleCondition).map((value) => ({
  value,
  label: CONDITION_LABELS[value],
}));

export const RESPONSIBLE_PARTY_OPTIONS = Object.values(TimeOfSaleRuleResponsibleParty).map((value) => ({
  value,
  label: RESPONSIBLE_PARTY_LABELS[value],
}));
