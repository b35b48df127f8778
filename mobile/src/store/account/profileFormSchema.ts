import { nameSchema } from '@cuelight/domain';
import { z } from 'zod';

export const profileFormSchema = z.object({
  displayName: nameSchema.trim().min(1, 'Enter your name.'),
  profession: nameSchema.trim(),
});
