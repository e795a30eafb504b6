const wheel = (x) =>
  `<circle class="ink" cx="${x}" cy="73" r="9"/><circle class="steel" cx="${x}" cy="73" r="4"/>`;

const coins = (x, count) =>
  Array.from(
    { length: count },
    (_, level) => `<rect x="${x + (level % 2)}" y="${75 - 7 * level}" width="22" height="6.4" rx="3"
      fill="${level % 2 ? '#F4C542' : '#E0A526'}"/>`,
  ).join('');

export const trades = {
  tap: `<path fill="none" stroke="#8E9BA8" stroke-width="13" d="M20 43h34q14 0 14 15"/>
    <rect class="ink" x="15" y="31" width="7" height="24" rx="2"/><path class="steel" d="M39 24h6v10h4v17H35V34h4z"/>
    <rect class="main" x="29" y="19" width="26" height="7" rx="3.5"/><path fill="#3A9BDC" d="M68 62q13 17 0 18-13-1 0-18z"/>`,
  wrench: `<g transform="rotate(42 50 50)"><path fill="#8E9BA8" d="M44 11v14h12V11a16 16 0 0 1 0 29v10H44V40a16 16 0 0 1 0-29z"/>
    <rect class="main" x="42" y="46" width="16" height="42" rx="8"/><circle cx="50" cy="80" r="3" fill="#fff"/></g>`,
  bulb: `<path fill="#F4C542" d="M40 66q0-6-6-12a21 21 0 1 1 32 0q-6 6-6 12z"/>
    <path class="line" stroke="#fff" stroke-width="2.2" d="M47 65l-4-20 7 4 7-4-4 20M19 40h-6M81 40h6M27 19l-4-4M73 19l4-4"/>
    <path class="ink" d="M40 67h20v8q0 7-10 7t-10-7z"/>`,
  scissors: `<path fill="#8E9BA8" d="M32 14q-4 12 26 52l5-4z"/><path class="steel" d="M68 14q4 12-26 52l-5-4z"/>
    <g class="line" stroke="currentColor" stroke-width="5"><circle cx="34" cy="70" r="9"/><circle cx="66" cy="70" r="9"/></g>
    <circle class="ink" cx="50" cy="48" r="2.4"/>`,
  bed: `<rect x="19" y="30" width="62" height="32" rx="7" fill="#8C5A2E"/>
    <g fill="#fff"><rect x="25" y="41" width="23" height="13" rx="5"/><rect x="52" y="41" width="23" height="13" rx="5"/></g>
    <path class="main" d="M20 53h60l7 17H13z"/><rect class="deep" x="13" y="68" width="74" height="9" rx="2"/>
    <path fill="#8C5A2E" d="M17 77h6v5h-6zM77 77h6v5h-6z"/>`,
  house: `<path class="deep" d="M64 22h8v18h-8z"/><path fill="#fff" d="M23 46l27-22 27 22v36H23z"/>
    <path class="line" stroke="currentColor" stroke-width="7" d="M17 49l33-28 33 28"/>
    <path class="deep" d="M32 82V63q0-7 7-7t7 7v19z"/><rect x="54" y="55" width="15" height="14" rx="2" fill="#F4C542"/>`,
  van: `<rect x="11" y="32" width="49" height="40" rx="4" fill="#fff"/><path class="deep" d="M11 55h49v6H11z"/>
    <path class="main" d="M60 42h15q3 0 5 3l9 13v14H60z"/><path fill="#DFF1FB" d="M65 47h10l7 11H65z"/>
    ${wheel(28)}${wheel(73)}`,
  car: `<rect x="43" y="30" width="13" height="7" rx="2" fill="#F4C542"/>
    <path class="main" d="M10 72V61q0-6 12-8l8-13q2-4 7-4h24q4 0 7 4l9 13q13 2 13 9v10z"/>
    <path fill="#DFF1FB" d="M29 53l7-12h11v12zM51 41h11l8 12H51z"/>${wheel(29)}${wheel(71)}`,
  bicycle: `<g class="line" stroke="#2B3642" stroke-width="3"><circle cx="27" cy="65" r="15"/><circle cx="73" cy="65" r="15"/>
    <path d="M34 36h12M60 31h9"/></g>
    <path class="line" stroke="currentColor" stroke-width="3.5" d="M27 65l15-21h24L49 65zM40 37l9 28M63 32l10 33"/>`,
  money: `<rect x="17" y="33" width="62" height="34" rx="4" fill="#2F7A3C" transform="rotate(-12 50 50)"/>
    <rect x="16" y="43" width="64" height="34" rx="4" fill="#5FAE52"/><circle cx="48" cy="60" r="11" fill="#fff"/>
    <path class="line" stroke="#2F7A3C" stroke-width="1.7" d="M44 66V54l8 12V54M41 58.5h14M41 61.5h14"/>${coins(66, 3)}`,
  coins: `${coins(14, 3)}${coins(39, 5)}${coins(64, 7)}
    <path class="line" stroke="currentColor" stroke-width="3.5" d="M18 46l36-24M44 20l11 1-3 11"/>`,
};
