import { FieldError } from '@crew-travel/contract/common/fieldError';
import { sharedPhoneSchema } from '@crew-travel/contract/people/party';

/** A number that is left in the form with the switch off is not shared. */
export function readNumberChoice(choice: { shares: boolean; sharedPhone: string }): { sharedPhone: string } {
  if (!choice.shares) return { sharedPhone: '' };
  const read = sharedPhoneSchema.parse(choice);
  if (!read.sharedPhone) throw new FieldError('sharedPhone', 'Enter your number, or switch sharing off.');
  return read;
}
