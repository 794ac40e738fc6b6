export const LAMP_PATHS = {
  stand: 'M88 174h24c0 7 7 9 15 11a3.5 3.5 0 0 1-1 7H74a3.5 3.5 0 0 1-1-7c8-2 15-4 15-11z',
  glass: 'M52 106a48 8 0 0 1 96 0c-4 9-5 16-5 27 0 27-18 43-43 43s-43-16-43-43c0-11-1-18-5-27z',
  oil: 'M63 130h74v3c0 23-15 37-37 37s-37-14-37-37z',
  reflection: 'M71 143c2 8 6 14 13 18',
  flame: 'M103 8c-3 17 6 27 14 40 5 8 9 17 9 28 0 17-11 29-26 29S74 93 74 77c0-15 7-25 13-35 6-9 8-23 16-34z',
  innerFlame: 'M101 52c1 12 12 20 12 33 0 9-6 16-13 16s-13-7-13-15c0-14 9-20 14-34z',
  wick: 'M100 95v34',
  rim: 'M52 106a48 8 0 0 0 96 0c-4 9-5 16-5 27 0 27-18 43-43 43s-43-16-43-43c0-11-1-18-5-27z',
};

/** The divo: a gold flame above a glass of oil. It has no background and is drawn on maroon. */
export const LAMP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">
  <defs>
    <radialGradient id="halo" gradientUnits="userSpaceOnUse" cx="100" cy="72" fx="100" fy="72" r="72">
      <stop offset="0" stop-color="#FFC65C" stop-opacity="0.55"/>
      <stop offset="0.5" stop-color="#F59A3C" stop-opacity="0.17"/>
      <stop offset="1" stop-color="#F59A3C" stop-opacity="0"/>
    </radialGradient>
    <linearGradient id="flame" gradientUnits="userSpaceOnUse" x1="0" y1="8" x2="0" y2="106">
      <stop offset="0" stop-color="#FFE9A8"/>
      <stop offset="0.5" stop-color="#FBD36B"/>
      <stop offset="1" stop-color="#F2A230"/>
    </linearGradient>
    <linearGradient id="oil" gradientUnits="userSpaceOnUse" x1="0" y1="124" x2="0" y2="172">
      <stop offset="0" stop-color="#F6BE4B"/>
      <stop offset="1" stop-color="#C9691F"/>
    </linearGradient>
    <linearGradient id="stand" gradientUnits="userSpaceOnUse" x1="70" y1="0" x2="130" y2="0">
      <stop offset="0" stop-color="#D99A35"/>
      <stop offset="0.4" stop-color="#FFE49A"/>
      <stop offset="1" stop-color="#D08A2A"/>
    </linearGradient>
  </defs>
  <circle cx="100" cy="72" r="72" fill="url(#halo)"/>
  <path d="${LAMP_PATHS.stand}" fill="url(#stand)"/>
  <path d="${LAMP_PATHS.glass}" fill="#FFF6E8" fill-opacity="0.14"/>
  <path d="${LAMP_PATHS.oil}" fill="url(#oil)"/>
  <ellipse cx="100" cy="130" rx="37" ry="6" fill="#FFE39A"/>
  <path d="${LAMP_PATHS.reflection}" fill="none" stroke="#FFF6E8" stroke-opacity="0.7" stroke-width="3" stroke-linecap="round"/>
  <path d="M52 106a48 8 0 0 1 96 0" fill="none" stroke="#FFF1D0" stroke-opacity="0.45" stroke-width="2"/>
  <path d="${LAMP_PATHS.flame}" fill="url(#flame)"/>
  <path d="${LAMP_PATHS.innerFlame}" fill="#FFFBEF"/>
  <ellipse cx="100" cy="130" rx="9" ry="2.2" fill="#B9651F"/>
  <path d="${LAMP_PATHS.wick}" fill="none" stroke="#B9651F" stroke-width="3.5" stroke-linecap="round"/>
  <path d="${LAMP_PATHS.rim}" fill="none" stroke="#FFF1D0" stroke-width="3" stroke-linejoin="round"/>
</svg>`;
