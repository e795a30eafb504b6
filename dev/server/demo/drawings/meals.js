const steam = `<path class="line" stroke="#fff" stroke-width="2.5"
  d="M40 29q-4-5 0-9t0-8M51 27q-4-5 0-9t0-8M62 29q-4-5 0-9t0-8"/>`;

const dish = `<path class="main" d="M17 53h66q-1 19-20 25v4H37v-4q-19-6-20-25z"/>
  <path class="line" stroke="#fff" stroke-width="2" stroke-dasharray="0 6" d="M26 61h50"/>`;

const grains = (path) =>
  `<path class="line" stroke="#FBC27B" stroke-width="1.4" stroke-dasharray="2 4" d="${path}"/>`;

const skewer = (x) => `<g transform="rotate(28 50 50) translate(${x})">
  <path class="line" stroke="#C99A62" stroke-width="2" d="M0 16v66"/>
  <rect x="-6" y="22" width="12" height="12" rx="4" fill="#8A3B1C"/>
  <rect x="-5" y="35" width="10" height="5" rx="2" fill="#4C9A47"/>
  <rect x="-6" y="41" width="12" height="12" rx="4" fill="#A5481F"/>
  <rect x="-5" y="54" width="10" height="5" rx="2" fill="#E2452F"/>
  <rect x="-6" y="60" width="12" height="11" rx="4" fill="#8A3B1C"/></g>`;

export const meals = {
  bowl: `${steam}<path fill="#E4642A" d="M21 54q6-21 29-21t29 21z"/>
    ${grains('M29 49q20-22 42 0M37 50q13-12 27 0')}
    <path fill="#3F8F45" d="M50 35q2-9 11-7-2 9-11 7z"/>${dish}`,
  salad: `<g fill="#4C9A47"><circle cx="32" cy="48" r="11"/><circle cx="68" cy="48" r="11"/></g>
    <path fill="#2F7A3C" d="M48 52Q26 36 36 22q18 8 12 30z"/>
    <path fill="#7DBE58" d="M46 54q-2-28 20-32 6 22-20 32z"/>
    <g fill="#E2452F"><circle cx="39" cy="50" r="6"/><circle cx="66" cy="50" r="5"/></g>
    <circle cx="54" cy="51" r="6" fill="#F4C542"/>${dish}`,
  tray: `${steam}<path fill="#E4642A" d="M17 59q8-21 33-21t33 21z"/>
    ${grains('M25 55q24-22 50 0M34 56q16-11 32 0')}
    <g fill="#8A3B1C"><ellipse cx="36" cy="42" rx="9" ry="6" transform="rotate(-20 36 42)"/>
    <ellipse cx="64" cy="42" rx="9" ry="6" transform="rotate(20 64 42)"/></g>
    <path fill="#3F8F45" d="M46 40q1-8 9-7-1 8-9 7z"/><path class="steel" d="M15 61h70l-6 20H21z"/>
    <rect x="11" y="57" width="78" height="6" rx="3" fill="#fff"/>
    <path class="line" stroke="#fff" d="M30 67v9M40 67v9M50 67v9M60 67v9M70 67v9"/>`,
  pot: `${steam}<path class="line" stroke="#2B3642" stroke-width="4" d="M24 52h-9M76 52h9"/>
    <path class="main" d="M22 43h56v27q0 12-12 12H34q-12 0-12-12z"/>
    <ellipse class="deep" cx="50" cy="43" rx="29" ry="8"/>
    <ellipse cx="50" cy="43" rx="24" ry="5" fill="#F0A030"/>
    <g fill="#3F8F45"><circle cx="39" cy="43" r="2"/><circle cx="60" cy="44" r="2"/></g>
    <circle cx="50" cy="42" r="3" fill="#8A3B1C"/>
    <path class="line" stroke="#fff" stroke-width="2.5" opacity=".5" d="M29 57v12q0 6 6 6"/>`,
  fish: `<ellipse cx="50" cy="72" rx="39" ry="10" fill="#fff"/>
    <path class="deep" d="M66 52l20-15q-5 15 0 30zM36 38q10-14 22-8l-2 12z"/>
    <path class="main" d="M13 53q26-34 60-1-32 33-60 1z"/>
    <circle cx="26" cy="50" r="3.5" fill="#fff"/><circle class="ink" cx="26" cy="50" r="1.6"/>
    <path class="line" stroke="#fff" stroke-width="1.6" d="M36 43q5 9 0 18M46 45q4 7 0 14M55 47q3 5 0 10"/>
    <path fill="#F4C542" d="M56 70h18a9 8 0 0 1-18 0z"/>`,
  skewers: [33, 50, 67].map(skewer).join(''),
  drink: `<path class="line" stroke="#2B3642" stroke-width="3" d="M52 50l5-32 11-3"/>
    <path fill="#fff" d="M31 29h38l-5 53H36z"/><path fill="#C2274B" d="M35 39h30l-4 39H39z"/>
    <g fill="#fff" opacity=".45"><rect x="40" y="43" width="9" height="9" rx="2"/>
    <rect x="50" y="54" width="9" height="9" rx="2"/></g>
    <circle cx="32" cy="30" r="9" fill="#F0A030"/><circle cx="32" cy="30" r="6" fill="#FBD98A"/>`,
  bread: `<path fill="#C47A2C" d="M36 34h36q14 0 14 13 0 6-5 9v25H36z"/>
    <path fill="#FBEBC8" stroke="#A85F1E" stroke-width="3" stroke-linejoin="round"
      d="M28 35h16q12 0 12 12 0 6-5 9v24H21V56q-5-3-5-9 0-12 12-12z"/>
    <path class="line" stroke="#FBD98A" stroke-width="2.5" d="M61 40q4 3 4 8M71 40q4 3 4 8"/>`,
  cake: `<rect x="15" y="78" width="70" height="4" rx="2" fill="#fff"/>
    <rect class="main" x="22" y="44" width="56" height="34" rx="5"/>
    <path fill="#fff" d="M22 48q0-6 6-6h44q6 0 6 6v6q-7 10-14 0-7 10-14 0-7 10-14 0-7 10-14 0z"/>
    <rect class="deep" x="48" y="28" width="4" height="14"/>
    <path fill="#F0A030" d="M50 14q8 11 0 12-8-1 0-12z"/>`,
};
