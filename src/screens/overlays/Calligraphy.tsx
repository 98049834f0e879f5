import { AppText, type Tone } from '../../components/ui/AppText';
import { CALLIGRAPHY_FONT_FAMILY } from '../../theme/fonts';

interface CalligraphyProps {
  size: number;
  tone: Tone;
  children: string;
}

/** Vocalised Arabic, whose marks need a tall line. */
export function Calligraphy({ size, tone, children }: CalligraphyProps) {
  return (
    <AppText
      size={size}
      tone={tone}
      isCentered
      isUserText
      accessibilityLanguage="ar"
      style={{ fontFamily: CALLIGRAPHY_FONT_FAMILY, lineHeight: 1.9 * size }}
    >
      {children}
    </AppText>
  );
}
