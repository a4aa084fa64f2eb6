import type { ReactNode } from 'react';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 20;

/** The heading of a screen or a sheet. A long one, such as a record's name, is set smaller. */
export function Title({ text }: { text: string }): ReactNode {
  const variant = text.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <Text
      role="heading"
      variant={variant}
      numberOfLines={3}
      maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
    >
      {text}
    </Text>
  );
}
