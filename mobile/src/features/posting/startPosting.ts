import { router } from 'expo-router';

import { asMember } from '@/auth';

export function startPosting(): void {
  asMember(() => router.push('/post'));
}
