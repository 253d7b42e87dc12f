import { z } from 'zod';
import { isEmailTakenError } from '../../functions/src/administration/userAccounts';
import { getAdminAuth } from '../../functions/src/common/database';
import { documentIdSchema } from '../../src/domain/common/documentId';
import { companyProfileSchema, type Company } from '../../src/domain/company/company';
import { emailSchema, userSchema } from '../../src/domain/company/user';
import { UsageError } from '../lib/commandLine';
import { createCompany, listCompanies, setSubscription } from './companies';

/** The command's own options, without those that choose the target. */
type CommandOptions = Record<string, string | undefined>;

const createCompanyOptionsSchema = z.strictObject({
  name: companyProfileSchema.shape.name,
  currency: companyProfileSchema.shape.currency,
  'manager-name': userSchema.shape.displayName,
  'manager-email': emailSchema,
});

function parseOptions<Options>(schema: z.ZodType<Options>, options: CommandOptions): Options {
  const result = schema.safeParse(options);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(issue => {
    if (issue.code === 'unrecognized_keys') {
      return `This command does not take --${issue.keys.join(', --')}.`;
    }
    const name = String(issue.path[0]);
    return name in options
      ? `--${name} "${options[name]}": ${issue.message}.`
      : `--${name} is required.`;
  });
  throw new UsageError(messages.join('\n'));
}

function formatCompany({ id, name, subscriptionActive }: Company): string {
  return `${id}  ${subscriptionActive ? 'active  ' : 'inactive'}  ${name}`;
}

async function runCreateCompany(commandOptions: CommandOptions): Promise<void> {
  const options = parseOptions(createCompanyOptionsSchema, commandOptions);
  const { 'manager-name': displayName, 'manager-email': email } = options;
  const profile = companyProfileSchema.parse(options);
  const company = await createCompany(profile, { email, displayName }).catch((error: unknown) => {
    throw isEmailTakenError(error)
      ? new UsageError(`--manager-email ${email} already has an account. Nothing was created.`)
      : error;
  });
  console.log(`Created ${company.name} with an active subscription. Company id: ${company.id}`);
  console.log(
    `${displayName} sets a password by requesting a reset for ${email} on the sign-in screen, or at this link, which expires:`,
  );
  console.log(await getAdminAuth().generatePasswordResetLink(email));
}

async function runSetSubscription(options: CommandOptions, isActive: boolean): Promise<void> {
  const { company } = parseOptions(z.strictObject({ company: documentIdSchema }), options);
  console.log(formatCompany(await setSubscription(company, isActive)));
}

async function runListCompanies(options: CommandOptions): Promise<void> {
  parseOptions(z.strictObject({}), options);
  const companies = await listCompanies();
  console.log(companies.map(formatCompany).join('\n') || 'There are no companies.');
}

export const COMMANDS = new Map<string, (options: CommandOptions) => Promise<void>>([
  ['create-company', runCreateCompany],
  ['activate-subscription', options => runSetSubscription(options, true)],
  ['deactivate-subscription', options => runSetSubscription(options, false)],
  ['list-companies', runListCompanies],
]);
