export const goods = {
  phone: `<rect class="ink" x="32" y="15" width="36" height="67" rx="7"/>
    <rect class="main" x="35" y="18" width="30" height="61" rx="4.5"/>
    <path class="deep" d="M35 62q14-20 30-8v20q0 5-5 5H40q-5 0-5-5z"/>
    <circle cx="55" cy="37" r="5" fill="#fff"/><rect class="ink" x="45" y="20" width="10" height="3" rx="1.5"/>`,
  laptop: `<rect class="ink" x="20" y="30" width="60" height="44" rx="4"/>
    <rect class="main" x="23" y="33" width="54" height="37" rx="2"/>
    <path class="deep" d="M23 70l17-21 11 12 8-7 18 16z"/><circle cx="64" cy="43" r="4" fill="#fff"/>
    <path class="steel" d="M11 74h78q0 7-7 7H18q-7 0-7-7z"/>`,
  headphones: `<path class="line" stroke="#2B3642" stroke-width="6" d="M24 60V48a26 26 0 0 1 52 0v12"/>
    <g class="main"><rect x="17" y="53" width="17" height="27" rx="8"/><rect x="66" y="53" width="17" height="27" rx="8"/></g>
    <g class="deep"><rect x="29" y="51" width="8" height="31" rx="4"/><rect x="63" y="51" width="8" height="31" rx="4"/></g>`,
  shoe: `<path class="main" d="M15 72V42q0-4 4-3 10 8 19-4 3-2 5 1 10 17 30 21 14 3 14 15z"/>
    <path class="deep" d="M15 52q12 4 13 20H15zM72 57q15 2 15 15H66q0-10 6-15z"/>
    <path class="line" stroke="#fff" stroke-width="2.5" d="M46 43l-6 5M52 49l-6 5M59 53l-6 6"/>
    <rect x="13" y="71" width="76" height="10" rx="5" fill="#fff"/>`,
  shirt: `<path class="main" d="M37 21q13 10 26 0l24 14-8 15-10-5v36H31V45l-10 5-8-15z"/>
    <g class="line" stroke="#fff" stroke-width="1.8"><circle cx="50" cy="54" r="3"/>
    <circle cx="50" cy="54" r="8" stroke-dasharray="1 4"/><circle cx="50" cy="54" r="13" stroke-dasharray="3 4"/></g>
    <path class="deep" d="M37 21q13 10 26 0-2 12-13 12T37 21z"/>`,
  generator: `<rect class="ink" x="23" y="44" width="54" height="28" rx="3"/>
    <rect class="ink" x="44" y="24" width="12" height="8" rx="2"/><rect class="main" x="21" y="30" width="58" height="17" rx="6"/>
    <rect class="line" stroke="#2B3642" stroke-width="3.5" x="16" y="36" width="68" height="39" rx="7"/>
    <circle class="steel" cx="38" cy="59" r="8"/><circle class="main" cx="38" cy="59" r="3"/>
    <path class="line" stroke="#fff" stroke-width="2" d="M55 54h15M55 59h15M55 64h15"/>
    <g class="ink"><circle cx="28" cy="77" r="5"/><circle cx="72" cy="77" r="5"/></g>`,
  solar: `<circle cx="73" cy="25" r="11" fill="#F4C542"/><path class="ink" d="M47 66h6v12h10v4H37v-4h10z"/>
    <path fill="#24508F" d="M25 34h50l11 34H14z"/>
    <path class="line" stroke="#fff" stroke-width="1.6" d="M25 34h50l11 34H14zM20 50h60M42 34l-4 34M58 34l4 34"/>`,
  sofa: `<path class="line" stroke="#7A4A22" stroke-width="4" d="M22 74v7M78 74v7"/>
    <rect class="deep" x="19" y="35" width="62" height="32" rx="9"/>
    <rect x="28" y="44" width="15" height="15" rx="3" fill="#FBD98A" transform="rotate(-10 35 52)"/>
    <g class="main"><rect x="18" y="59" width="64" height="16" rx="3"/>
    <rect x="11" y="49" width="13" height="26" rx="6"/><rect x="76" y="49" width="13" height="26" rx="6"/></g>`,
  table: `<path class="line" stroke="#7A4A22" stroke-width="5" d="M29 54l-6 26M71 54l6 26M28 64h44"/>
    <rect x="14" y="48" width="72" height="8" rx="4" fill="#B9793A"/>
    <path fill="#4C9A47" d="M50 36q-13-6-9-17 10 4 9 17 0-13 11-14 1 11-11 14z"/>
    <path class="main" d="M46 34h8q6 10 2 14H44q-4-4 2-14z"/>`,
  books: `<rect class="deep" x="17" y="67" width="66" height="14" rx="3"/>
    <rect x="24" y="52" width="58" height="14" rx="3" fill="#F0A030"/><rect class="main" x="19" y="37" width="56" height="14" rx="3"/>
    <path fill="#fff" d="M29 70h54v8H29zM24 55h46v8H24zM31 40h44v8H31z"/>
    <circle cx="48" cy="28" r="9" fill="#E2452F"/><path fill="#3F8F45" d="M48 20q1-7 8-6-1 7-8 6z"/>`,
  plant: `<path fill="#2F7A3C" d="M50 60Q36 34 50 12q14 22 0 48z"/>
    <path fill="#5FAE52" d="M48 60Q24 50 24 26q22 10 24 34zM52 60q24-10 24-34-22 10-24 34z"/>
    <path fill="#C8693A" d="M35 62h30l-4 20H39z"/><rect x="32" y="56" width="36" height="8" rx="2" fill="#A9512A"/>`,
  sack: `<path fill="#E3C592" d="M27 21q23 5 46 0l-2 9q10 26 3 46l3 6q-27-2-54 0l3-6q-7-20 3-46z"/>
    <path class="line" stroke="#9B7440" stroke-width="1.4" stroke-dasharray="2 3" d="M32 30q18 3 36 0"/>
    <circle class="main" cx="50" cy="55" r="15"/>
    <path class="line" stroke="#fff" stroke-width="2" d="M50 65V45M50 53l-5-5M50 53l5-5M50 60l-6-5M50 60l6-5"/>`,
  can: `<rect class="ink" x="29" y="19" width="12" height="10" rx="2"/>
    <path class="main" fill-rule="evenodd" d="M25 36q0-8 8-8h12l5-7h17q8 0 8 8v46q0 7-7 7H32q-7 0-7-7zM53 27l-3 6h18v-6z"/>
    <rect x="34" y="45" width="32" height="27" rx="4" fill="#fff"/><path class="deep" d="M50 49q13 18 0 19-13-1 0-19z"/>`,
  boxes: `<g fill="#D29B5B"><rect x="15" y="53" width="34" height="29" rx="2"/><rect x="33" y="23" width="34" height="29" rx="2"/></g>
    <rect x="51" y="53" width="34" height="29" rx="2" fill="#BC8243"/>
    <path class="main" d="M28 53h8v12h-8zM64 53h8v12h-8zM46 23h8v12h-8z"/>
    <path fill="#fff" d="M19 73h10v5H19zM55 73h10v5H55zM37 43h10v5H37z"/>`,
};
