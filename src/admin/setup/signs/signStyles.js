import { colors, radii, tones } from '../../../constants/theme';

/**
 * expo-print leaves pagination to the platform's web view, and WebKit and Chromium scale CSS units
 * to paper differently, so a block as tall as the paper can overflow onto a blank page. Each
 * `.page` is instead a fixed block that is smaller than A4 and Letter, with a forced break between
 * blocks. Only `.area` holds text of variable length, and it can neither grow nor move the code.
 */
export const SIGN_STYLES = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    font-family: Inter, -apple-system, Roboto, sans-serif; line-height: 1.3;
    color: ${colors.text}; text-align: center;
  }
  svg { display: block; }

  .page { width: 720px; height: 1000px; margin: 0 auto; padding: 48px 20px 0; overflow: hidden; page-break-inside: avoid; }
  .page + .page { page-break-before: always; }
  .sign {
    height: 100%; display: flex; flex-direction: column; overflow: hidden;
    border: 2px solid ${colors.border}; border-radius: ${radii.hero}px;
  }

  header { flex: none; padding: 26px 24px; background: ${colors.primary}; color: ${colors.white}; font-size: 24px; }
  h1 { margin-top: 8px; font-size: 46px; font-weight: 800; }
  .brand { display: flex; align-items: center; justify-content: center; gap: 14px; font-size: 26px; font-weight: 700; }
  .brand svg { width: 46px; height: 46px; }

  .area-code { flex: none; width: 410px; height: 410px; margin: 0 auto; }
  .area { flex: 1; min-height: 0; padding: 3px 24px 0; overflow: hidden; overflow-wrap: anywhere; }
  .area h2 { font-size: 38px; line-height: 44px; font-weight: 800; }
  .area p { margin-top: 4px; font-size: 20px; color: ${colors.body}; }
  .area.compact h2 { font-size: 27px; line-height: 35px; }
  .area.compact p { font-size: 17px; }

  footer { flex: none; display: flex; align-items: center; gap: 20px; padding: 0 28px 24px; }
  .notes { flex: 1; font-size: 19px; font-weight: 600; color: ${tones.danger.text}; }
  .categories { display: flex; justify-content: center; gap: 14px; margin-bottom: 14px; }
  .categories svg { width: 64px; height: 64px; }
  .download { flex: none; padding-left: 20px; border-left: 2px solid ${colors.border}; font-size: 15px; font-weight: 700; }
  .download svg { width: 104px; height: 104px; margin: 0 auto; }
`;
