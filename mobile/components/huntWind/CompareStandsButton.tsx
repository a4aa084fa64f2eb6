import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';

export function CompareStandsButton(): ReactNode {
  return (
    <Button icon="grid-outline" label="Compare stands" onPress={() => router.navigate('/stands')} />
  );
}
