import { CATEGORIES } from '../../../api/contract';
import { logoGeometry } from '../../../constants/logo';
import { categoryAppearance, colors } from '../../../constants/theme';

// The print web view cannot load the app's icon font. These shapes use a 24 × 24 grid.
const CATEGORY_SHAPES = {
  cleaning:
    '<path d="M13 5l2.2 6.3 6.3 2.2-6.3 2.2L13 22l-2.2-6.3-6.3-2.2 6.3-2.2zM5.5 2l1 2.5 2.5 1-2.5 1-1 2.5-1-2.5-2.5-1 2.5-1zM19.5 3l.7 1.8 1.8.7-1.8.7-.7 1.8-.7-1.8-1.8-.7 1.8-.7z"/>',
  noise:
    '<path d="M2 9.5h4l5-4v13l-5-4H2z"/><path fill="none" stroke-width="1.6" d="M14.5 9a6 6 0 0 1 0 6M17.5 6.8a10 10 0 0 1 0 10.4M20.5 4.6a14 14 0 0 1 0 14.8"/>',
  maintenance:
    '<path d="M21 7a5.5 5.5 0 0 1-7.3 6.2L6.5 20.5a2.1 2.1 0 0 1-3-3l7.3-7.2A5.5 5.5 0 0 1 17 3l-3 3.2.7 3.1 3.1.7z"/>',
  staff_shortage:
    '<circle cx="15.5" cy="8" r="3.5"/><circle cx="6.5" cy="8.5" r="2.5"/><path d="M9 19.5a6.5 5 0 0 1 13 0zM1.5 17.5c0-3 4-4.3 7.3-3.3a7 7 0 0 0-2.3 3.3z"/>',
};

function buildCategorySvg(category) {
  const { fill, text: color } = categoryAppearance[category];
  return `<svg viewBox="-10 -10 44 44">
    <rect x="-10" y="-10" width="44" height="44" rx="12" fill="${fill}"/>
    <g fill="${color}" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      ${CATEGORY_SHAPES[category]}
    </g>
  </svg>`;
}

function buildLogoSvg({ size, cornerRadius, strokeWidth, path }) {
  return `<svg viewBox="0 0 ${size} ${size}">
    <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${colors.white}"/>
    <path d="${path}" fill="none" stroke="${colors.primary}" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

export const CATEGORY_TILES_SVG = CATEGORIES.map(buildCategorySvg).join('');
export const LOGO_SVG = buildLogoSvg(logoGeometry);
