export const DEMO_PASSWORD = 'brewslip-demo';

export const DEMO_LOGINS: { label: string; email: string }[] = [
  { label: 'Anna Weber, technician', email: 'anna@example.com' },
  { label: 'Ben Okafor, technician', email: 'ben@example.com' },
  { label: 'Jana Holt, manager', email: 'jana@example.com' },
  { label: 'Manager of an empty company', email: 'new-manager@example.com' },
  { label: 'Technician of an empty company', email: 'new-technician@example.com' },
  { label: 'Inactive subscription', email: 'inactive@example.com' },
  { label: 'Deactivated user', email: 'deactivated@example.com' },
];
