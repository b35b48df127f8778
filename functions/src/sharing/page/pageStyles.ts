import { darkColors, heroColors, heroGradient, lightColors, type Colors } from '@cuelight/theme';

function declareColors(colors: Colors): string {
  const { background, surface, border, text, textSecondary, primary } = colors;
  return `--background: ${background}; --surface: ${surface}; --border: ${border}; --text: ${text}; --secondary: ${textSecondary}; --primary: ${primary};`;
}

export const PAGE_STYLES = `
:root { ${declareColors(lightColors)} }
@media screen and (prefers-color-scheme: dark) { :root { color-scheme: dark; ${declareColors(darkColors)} } }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { max-width: 40rem; margin: 0 auto; padding: 1rem; background: var(--background); color: var(--text); font: 1rem/1.35 Figtree, system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding: 1.25rem; border-radius: 1.5rem; background: linear-gradient(135deg, ${heroGradient.start}, ${heroGradient.end}); color: ${heroColors.text}; }
header p { color: ${heroColors.textSecondary}; }
h1 { margin: 1rem 0 .25rem; font-size: 1.75rem; line-height: 1.15; letter-spacing: -.02em; }
h2, .brand { font-size: .75rem; font-weight: 700; letter-spacing: .08em; text-transform: uppercase; }
h2 { margin: 1.5rem .25rem .5rem; color: var(--secondary); break-after: avoid; }
.brand { display: flex; align-items: center; gap: .5rem; }
.open { display: block; margin-top: 1.25rem; padding: .9rem; border-radius: 1rem; background: ${heroColors.primary}; color: ${heroColors.onPrimary}; font-weight: 700; text-align: center; text-decoration: none; }
ol { padding: 0 1rem; border: 1px solid var(--border); border-radius: 1.25rem; background: var(--surface); list-style: none; }
li { display: grid; grid-template-columns: 5.75rem 1fr; gap: .5rem; padding: .8rem 0; break-inside: avoid; }
li + li { border-top: 1px solid var(--border); }
strong { font-weight: 600; }
small { display: block; color: var(--secondary); font-size: .85rem; font-weight: 400; }
.time { color: var(--primary); font-weight: 700; font-variant-numeric: tabular-nums; }
footer, .empty { padding: 1.5rem .25rem; color: var(--secondary); font-size: .9rem; text-align: center; }
footer span { display: inline-block; }
.install { margin: .9rem 0 -.75rem; font-size: .9rem; text-align: center; }
.install a { display: inline-block; padding: .8rem .6rem; color: ${heroColors.primary}; font-weight: 600; }
@media print {
  body { max-width: none; background: none; font-size: 11pt; }
  header { padding: 0; background: none; color: inherit; }
  header p, .time { color: inherit; }
  h2 { margin-left: 0; }
  ol { padding: 0; border-width: 1px 0; border-radius: 0; }
  li { padding: .4rem 0; }
  .open, .install, .screen-only { display: none; }
}
`;
