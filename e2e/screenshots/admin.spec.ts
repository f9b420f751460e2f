import { type Page, test } from '@playwright/test';

import { API_URL } from '../environment';
import { callApi, captureScreen, createBrokerage, getButton, getVisibleText, openApp } from '../support';
import { chooseRoster } from '../support/memberImport';
import { openEmailedLink, submitEmail, visitProvider } from '../support/signIn';

async function captureAt(page: Page, text: string, name: string) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `admin/${name}`);
}

test('members', async ({ page }) => {
  const { admin, agent, domain } = await createBrokerage({ sampleData: true });
  const invitation = {
    name: 'Beatrice Alexandra Vandenberg-Castellanos',
    email: `bea@${domain}`,
    officeId: admin.officeId,
  };
  await callApi(admin, 'POST', '/admin/members', invitation);
  await callApi(admin, 'PATCH', '/admin/features', { emergencyContacts: true });

  await openApp(page, admin, '/admin/members');
  await captureAt(page, 'Daniel Okafor', 'members');
  await getButton(page, 'Add members').click();
  await getButton(page, /Invite someone/).click();
  await captureAt(page, 'Send invitation', 'invite');
  await getButton(page, 'Close').click();
  await getButton(page, /Beatrice/).click();
  await captureAt(page, 'Ends their access', 'member-invited');
  await page.goto(`/admin/members/${agent.id}`);
  await captureAt(page, 'Reset sign-in', 'member');
  await getButton(page, /^Deactivate/).click();
  await getButton(page, /Daniel Okafor/).click();
  await captureAt(page, 'takes over', 'handover');
  await page.goto('/admin/members/import');
  await captureAt(page, 'Use the roster', 'import');
  await chooseRoster(page, [
    'First name,Last name,Email,Office,Start date',
    `Ann,Lee,ann@${domain},Summit,2021`,
    'Bo,Park,bo@gmail.example,Uptown,2019',
    `Cyrus,Wells,cyrus@${domain},,2024`,
    `Maya,Olson,${agent.email},Lakes,2018`,
  ]);
  await captureAt(page, 'Ready to invite', 'import-preview');
  await openEmailedLink(page, invitation.email, /^Join/);
  await captureAt(page, 'New password', 'invitation');
});

test('settings', async ({ page }) => {
  const { id, admin, agent } = await createBrokerage();
  await callApi(admin, 'POST', '/admin/offices', {
    name: 'Denver office',
    timezone: 'America/Denver',
    stateCode: 'CO',
  });
  await callApi(admin, 'PATCH', `/admin/members/${agent.id}`, { role: 'staff' });

  await openApp(page, admin, '/admin');
  await captureAt(page, 'Set up your brokerage', 'settings');
  await page.goto('/admin/offices');
  await captureAt(page, 'Lakes office', 'offices');
  await getButton(page, /Lakes office/).click();
  await captureAt(page, 'Edit office', 'office');
  await page.goto('/admin/licenses');
  await captureAt(page, 'Firm name', 'licenses');
  await page.goto('/admin/features');
  await captureAt(page, 'Emergency contacts', 'features');
  await page.goto('/admin/sso');
  await captureAt(page, 'Turn it on', 'sso-off');
  await getButton(page, 'Connect your provider').click();
  await captureAt(page, 'Redirect URI', 'sso-provider');
  await callApi(admin, 'PUT', '/admin/sso/connection', {
    protocol: 'saml',
    metadataUrl: `${API_URL}/dev/saml/metadata`,
  });
  await page.goto('/admin/sso');
  await visitProvider(page, 'Run a test sign-in', agent.email, 'saml');
  await captureAt(page, 'A sign-in failed', 'sso-failed-test');
  await page.goto('/admin/integrations');
  await captureAt(page, 'Right now', 'integrations');
  await page.goto('/admin/audit-log');
  await captureAt(page, 'Added Denver office', 'audit-log');

  await callApi(admin, 'DELETE', '/admin/sso/connection');
  await callApi(null, 'PUT', `/dev/brokerages/${id}/sso/oidc`);
  await submitEmail(page, agent.email);
  await captureAt(page, 'Use my work account', 'sso-sign-in');
});
