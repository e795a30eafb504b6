export const documents = {
  certificate: `<rect x="24" y="14" width="52" height="68" rx="2" fill="#fff"/>
    <rect class="line" stroke="currentColor" x="28" y="18" width="44" height="60"/>
    <path class="line" stroke="#2B3642" stroke-width="3" d="M39 28h22"/>
    <path class="line" stroke="#B4BFC9" stroke-width="1.6" d="M34 38h32M34 44h32M34 50h22M34 70h14"/>
    <circle class="main" cx="61" cy="66" r="7"/><circle class="line" stroke="#fff" cx="61" cy="66" r="4"/>`,
  identityCard: `<rect x="13" y="33" width="74" height="48" rx="5" fill="#fff"/>
    <path class="main" d="M13 43v-5q0-5 5-5h64q5 0 5 5v5z"/>
    <circle cx="31" cy="56" r="7" fill="#8C5A2E"/><path class="deep" d="M20 75q0-11 11-11t11 11z"/>
    <path class="line" stroke="#B4BFC9" stroke-width="2.5" d="M50 53h28M50 61h20M50 69h25"/>`,
};
