import { FONTS } from './fonts';

/** LOOK.md, as a page. No paper size is set, so it fits whichever the printer holds. */
export const STYLES = `${FONTS.map(({ css }) => css).join('\n')}
:root {
  --page: #F8F8F5; --card: #FFF; --rule: #E8E8E1; --ink: #1C1C1A; --on-ink: #FFF; --hero: #1C1C1A; --quiet: #65655D;
  --amber: #D4A017; --amber-wash: #FBF1D3; --red: #B3261E; --red-wash: #FBE9E7; --green: #1E6B3C; --green-wash: #E4F2E8;
  --mono: "JetBrains Mono", ui-monospace, monospace;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page: #121211; --card: #1D1D1B; --rule: #32322E; --ink: #F1F1EA; --on-ink: #121211; --hero: #2B2B27; --quiet: #A9A99F;
    --amber: #E0B03A; --amber-wash: #3A3014; --red: #FF9A90; --red-wash: #3D1C19; --green: #84D6A0; --green-wash: #17301F;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0 }
body { font: 400 .94rem/1.4 Inter, system-ui, sans-serif; color: var(--ink); overflow-wrap: anywhere; text-size-adjust: 100% }
h1, h2, th { font-weight: 500; text-align: left }
a { color: inherit }
table { width: 100%; border-spacing: 0; table-layout: fixed }
td, th { vertical-align: baseline }
h1 { font-size: 1.9rem; line-height: 1.15; letter-spacing: -.02em; margin-bottom: .3rem }
h1 i { font: italic 400 1.14em/1 "Instrument Serif", serif; letter-spacing: 0 }
h2 { font-size: 1.15rem; letter-spacing: -.01em }
.label { font: 500 .75rem/1.5 var(--mono); letter-spacing: .06em; text-transform: uppercase; color: var(--quiet) }
.quiet { color: var(--quiet) }
.note { font-size: .83rem; color: var(--quiet); white-space: pre-line }
.code, .clock { font-family: var(--mono); font-weight: 500; font-variant-ligatures: none }
.clock { font-size: 1.06rem }
.clock small { display: block; font-size: .75rem; color: var(--quiet) }
.title { font-size: 1.03rem; font-weight: 500; letter-spacing: -.01em }
.lost .title > span:first-child, .lost time { text-decoration: line-through }
.flag { display: inline-block; padding: .05rem .55rem; border-radius: .65rem; font-size: .78rem; letter-spacing: 0; background: var(--amber); color: #1C1C1A }
.lost .flag { background: var(--red-wash); color: var(--red) }
.running { display: flex; justify-content: space-between; gap: 0 2rem; padding-bottom: .8rem }
.rows { margin-top: 1.3rem }
.rows > tbody > tr { break-inside: avoid }
.rows > thead { break-inside: avoid; break-after: avoid }
col.time { width: 5.6rem }
col.title { width: 36% }
col.who { width: 46% }
col.narrow { width: 3.4rem }
col.name { width: 33% }
span.name { display: inline-block; font-size: .85rem }
.tick { display: inline-block; width: 1rem; height: 1rem; border: 1px solid var(--quiet); border-radius: .25rem; vertical-align: middle }
footer { margin-top: 1.4rem }

@media screen {
  body { background: var(--page); max-width: 58rem; margin: auto; padding: 1.6rem 22px 3rem }
  body.link { max-width: 684px }
  .sheet + .sheet { margin-top: 4rem }
  .running { flex-wrap: wrap }
  .on-paper, .link .running .stamp { display: none }
  .link .running { padding-bottom: .4rem }
  .rows > thead th { padding-bottom: .5rem }
  .headings th:first-child { padding-left: 1rem }
  .rows > tbody > tr > * { padding: .8rem 1rem .8rem 0; background: var(--card); border-top: 1px solid var(--rule) }
  .rows > tbody > tr > :first-child { padding: .8rem .3rem .8rem 1rem; border-left: 1px solid var(--rule) }
  .rows > tbody > tr > :last-child { border-right: 1px solid var(--rule) }
  .rows > tbody > :last-child > * { border-bottom: 1px solid var(--rule) }
  .rows > tbody > :first-child > :first-child { border-top-left-radius: 1rem }
  .rows > tbody > :first-child > :last-child { border-top-right-radius: 1rem }
  .rows > tbody > :last-child > :first-child { border-bottom-left-radius: 1rem }
  .rows > tbody > :last-child > :last-child { border-bottom-right-radius: 1rem }
  .next { --quiet: #B9B9B0; margin-top: 1rem; padding: 1.1rem; border-radius: 18px; background: var(--hero); color: #FFF }
  .next time { font-size: 2.3rem }
  .next .clock { margin-bottom: .5rem; line-height: 1.25 }
  .next .title { font-size: 1.2rem; margin-bottom: .2rem }
  .notice { display: grid; gap: .6rem; margin-top: 1.2rem; padding: 1rem; border-radius: 1rem; background: var(--amber-wash) }
  .notice ul { display: grid; gap: .35rem; padding-left: 1.1rem }
  .notice.done { background: var(--green-wash); color: var(--green); padding-block: .7rem }
  .button { display: block; width: 100%; min-height: 3rem; padding: .8rem; border: 1px solid var(--ink); border-radius: .875rem; font: inherit; font-weight: 500; text-align: center; text-decoration: none; background: var(--ink); color: var(--on-ink); cursor: pointer }
  a.button { margin-bottom: .8rem; border-color: var(--rule); background: var(--card); color: var(--ink) }
  .button:active { transform: scale(.985) }
}

@page { margin: 12mm 13mm 15mm }
@media print {
  html { font-size: 9.6pt }
  html:has(.wall) { font-size: 12.5pt }
  .wall .clock { font-size: 1.5rem }
  .wall .title { font-size: 1.25rem }
  .on-screen { display: none }
  .sheet + .sheet { break-before: page }
  .running, .headings .label { font-size: 7.5pt }
  .running .stamp { flex: none }
  .rows { margin-top: 1.1rem }
  .rows > thead th { padding-bottom: .15rem }
  .rows > thead > :last-child > th { border-bottom: 1pt solid var(--ink) }
  .rows > tbody > tr > * { padding: .3rem .9rem .3rem 0; border-bottom: .5pt solid #CFCFC7; vertical-align: top; line-height: 1.25rem }
  .wall .rows > tbody > tr > * { padding-block: .55rem; line-height: 1.4rem }
  .wall h2 { font-size: 1.6rem }
  .rows > tbody > tr > :is(:first-child, :last-child) { padding-right: 0 }
  col.time { width: 7.2rem }
  .note { color: #45453F }
  .flag, .lost .flag { background: none; border: 1pt solid; line-height: 1.2 }
}
`;

export const PAGE_NUMBERS =
  '@page { @bottom-right { content: counter(page) " / " counter(pages); font: 500 7.5pt "JetBrains Mono", monospace; color: #65655D } }';
