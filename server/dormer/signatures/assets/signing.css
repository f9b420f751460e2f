@font-face { font-family: Inter; font-display: swap; src: url(Inter-Regular.ttf); }
@font-face { font-family: Inter; font-display: swap; font-weight: 600; src: url(Inter-SemiBold.ttf); }

/* The app's theme tokens. Paper and ink are the same in both themes. */
:root {
  --background: #eef2f6; --surface: #ffffff; --surface-nested: #f1f4f8; --divider: #e2e8f0; --outline: #cbd5e1;
  --foreground-strong: #0f172a; --foreground-default: #1e293b; --foreground-muted: #475569;
  --accent: #0459d6; --on-accent: #ffffff; --positive: #15733a; --negative: #b42318;
  --paper: #ffffff; --ink: #0b2a6b; --highlight: #0459d6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000; --surface: #0c1220; --surface-nested: #141c2e; --divider: #1e293b; --outline: #334155;
    --foreground-strong: #f1f5f9; --foreground-default: #cbd5e1; --foreground-muted: #94a3b8;
    --accent: #0ea5e9; --on-accent: #00131d; --positive: #34d399; --negative: #f87171;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  max-width: 820px; margin: 0 auto; padding: 0 16px calc(32px + env(safe-area-inset-bottom));
  background: var(--background); color: var(--foreground-default);
  font: 1rem/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
h1, h2, legend, .brand { color: var(--foreground-strong); font-weight: 600; }
h1 { font-size: 1.375rem; line-height: 1.27; letter-spacing: -0.01em; }
h2 { font-size: 1.0625rem; }
a, summary { color: var(--accent); }
button, input, textarea { font: inherit; }
button, summary, .segments label, .consent { cursor: pointer; }
:focus-visible, .segments label:has(:focus-visible) { outline: 2px solid var(--accent); outline-offset: 2px; }

.brand { padding: 16px 0; font-size: 1.25rem; letter-spacing: -0.02em; }
.card { display: grid; gap: 12px; padding: 16px; border: 1px solid var(--divider); border-radius: 16px; background: var(--surface); }
.summary {
  gap: 8px; border-color: color-mix(in srgb, var(--accent) 45%, transparent);
  background: linear-gradient(135deg, color-mix(in srgb, var(--accent) 10%, var(--surface)), var(--surface) 60%);
  box-shadow: 0 0 24px color-mix(in srgb, var(--accent) 16%, transparent);
}
.eyebrow { color: var(--accent); font-size: 0.8125rem; font-weight: 600; }
blockquote { padding: 12px; border-radius: 12px; background: var(--surface-nested); white-space: pre-line; }
.section-heading { display: flex; align-items: center; justify-content: space-between; min-height: 44px; margin-top: 20px; }
.section-heading a { padding: 11px 0 11px 12px; font-weight: 600; text-decoration: none; }
.hint, figcaption { color: var(--foreground-muted); font-size: 0.8125rem; }
.error { color: var(--negative); font-size: 0.875rem; }
.error:empty { position: absolute; }

figure { margin-top: 12px; }
figcaption { padding-top: 6px; text-align: center; }
.page { position: relative; overflow: hidden; border: 1px solid var(--divider); border-radius: 8px; background: var(--paper); }
.page img { display: block; width: 100%; aspect-ratio: auto 17 / 22; color: var(--ink); }
.page svg { position: absolute; inset: 0; width: 100%; height: 100%; fill: var(--highlight); fill-opacity: 0.16; stroke: var(--highlight); }

.consent { display: flex; align-items: center; gap: 12px; min-height: 44px; color: var(--foreground-strong); font-weight: 600; }
.consent input { flex: none; width: 24px; height: 24px; accent-color: var(--accent); }
.mark { display: grid; gap: 8px; min-width: 0; margin-top: 8px; padding: 0; border: 0; }
legend { padding: 0 0 8px; }
.segments { display: flex; gap: 8px; }
.segments label { position: relative; padding: 10px 20px; border: 1px solid var(--outline); border-radius: 8px; }
.segments label:has(:checked) { border-color: var(--accent); color: var(--accent); font-weight: 600; }
.segments input { position: absolute; inset: 0; width: 100%; height: 100%; opacity: 0; cursor: inherit; }
.mark:has([value='draw']:checked) .type-area, .mark:has([value='type']:checked) .draw-area { display: none; }
.draw-area { position: relative; }
.draw-area::after { content: ''; position: absolute; inset: auto 20px 32px; border-top: 1px solid #cbd5e1; pointer-events: none; }
.pad {
  display: block; width: 100%; height: 168px; border: 1px solid var(--outline); border-radius: 12px; background: var(--paper);
  fill: none; stroke: var(--ink); stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round;
  cursor: crosshair; touch-action: none;
}
[data-kind='initials'] .pad { height: 120px; }
.clear { position: absolute; top: 0; right: 0; padding: 11px 16px; border: 0; background: none; color: var(--highlight); font-weight: 600; }
input[type='text'], textarea {
  display: block; width: 100%; margin-top: 6px; padding: 12px; border: 1px solid var(--outline); border-radius: 12px;
  background: var(--surface); color: var(--foreground-strong);
}
input[type='text'] { font-size: 1.5rem; font-style: italic; }
.button { min-height: 52px; padding: 0 24px; border: 1px solid var(--outline); border-radius: 26px; font-weight: 600; }
.button:active, .button:disabled { opacity: 0.6; }
.primary { border-color: var(--accent); background: var(--accent); color: var(--on-accent); }
.destructive { background: none; color: var(--negative); }
.decline { margin-top: 12px; }
summary { display: block; padding: 12px; font-weight: 600; text-align: center; }
summary::-webkit-details-marker { display: none; }
.contact { margin-top: 12px; text-align: center; }

.outcome { display: grid; justify-items: center; gap: 12px; max-width: 380px; margin: 18vh auto 0; text-align: center; }
.outcome p { color: var(--foreground-muted); }
.outcome-icon {
  width: 72px; margin-bottom: 8px; padding: 18px; border-radius: 20px;
  background: color-mix(in srgb, currentcolor 12%, transparent); color: var(--accent);
  fill: none; stroke: currentcolor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
}
.outcome-icon.signed { color: var(--positive); }
