/** A walk between hills and houses, in the brand's indigo. */
export function Townscape() {
  return (
    <svg aria-hidden viewBox="0 0 720 360" className="mt-auto w-full max-lg:hidden">
      <circle cx="540" cy="112" r="58" fill="#ff9e7d" />
      <path d="M0 190Q110 80 250 160T480 150T720 140V360H0Z" fill="#33548a" />
      <path
        d="M60 260V196l26-20 26 20v64Zm64 0V168h52v92Zm66 0v-52l32-22 32 22v52Zm250 0v-62h60v62Zm74 0V172l18-26 18 26v88Zm50 0v-46l36-24 36 24v46Z"
        fill="#a9c3f5"
      />
      <path
        d="M79 204h14v14H79Zm56-24h10v12h-10Zm20 0h10v12h-10Zm-20 22h10v12h-10Zm20 0h10v12h-10Zm60 10h14v14h-14Zm236-2h12v12h-12Zm26 0h12v12h-12Zm49-30h12v12h-12Zm67 36h14v14h-14Z"
        fill="#33548a"
      />
      <g fill="#6f92cc">
        <circle cx="296" cy="228" r="24" />
        <circle cx="330" cy="238" r="18" />
        <circle cx="408" cy="238" r="21" />
        <circle cx="672" cy="226" r="23" />
      </g>
      <path d="M0 246Q180 226 360 250T720 238V360H0Z" fill="#142848" />
      <path
        d="M40 334C170 346 200 286 320 296S500 340 600 296"
        fill="none"
        stroke="#fff"
        strokeWidth="6"
        strokeLinecap="round"
        strokeDasharray="1 16"
      />
      <path d="M612 294c-12-14-18-22-18-32a18 18 0 0 1 36 0c0 10-6 18-18 32Z" fill="#ff9e7d" />
      <circle cx="612" cy="262" r="7" fill="#142848" />
    </svg>
  );
}
