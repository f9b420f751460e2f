import type { CurrentUser } from '@/api/generated/api.schemas';

export function buildCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user-1',
    name: 'Maya Olson',
    email: 'maya@northlake.example',
    role: 'agent',
    phone: null,
    specialties: [],
    licenseNumber: null,
    emergencyContactName: null,
    emergencyContactPhone: null,
    mlsMemberId: null,
    photoFileId: null,
    brokerage: {
      id: 'brokerage-1',
      name: 'Northlake Realty',
      ssoEnforced: false,
      features: { commissions: true, vendors: true, emergencyContacts: false, resources: true },
    },
    office: {
      id: 'office-1',
      name: 'Lakes office',
      timezone: 'America/Chicago',
      stateCode: 'MN',
      postalAddress: null,
      phone: null,
      showingFeeCents: 5000,
    },
    ...overrides,
  };
}
