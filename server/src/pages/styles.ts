/**
 * The app's look, for pages that work without it. As the text grows, margins
 * shrink and headings stop, so that a long word still fits a phone's line.
 */
export const STYLES = `
:root{color-scheme:light dark;--navy:#0D1B2A;--on-navy:#FFFFFF;--on-navy-muted:#9AAFC7;--accent:#C9972A;--page:#F4F6F9;--card:#FFFFFF;--line:#E8ECF2;--text:#0B1623;--muted:#52647A;--tile:#FFF4DC;--amber:#7A5510;--good:#1E7A3A;--bad:#B4232A;--button:#0D1B2A;--on-button:#FFFFFF}
@media (prefers-color-scheme:dark){:root{--navy:#152238;--page:#0A1628;--card:#141F31;--line:#3A4A60;--text:#F6F8FB;--muted:#BCC8D9;--tile:#253348;--amber:#E0AD3D;--good:#41B86A;--bad:#F16A71;--button:#C9972A;--on-button:#0D1B2A}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--text);font:1rem/1.5 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
body>header{background:var(--navy);color:var(--on-navy);border-radius:0 0 24px 24px}
body>header>div,main,body>footer{max-width:44rem;margin:0 auto;padding:16px max(8px,24px - .5rem)}
body>header>div{padding-bottom:24px}
body>header p{margin:8px 0 0;color:var(--on-navy-muted)}
.brand{display:inline-flex;align-items:center;min-height:48px;color:var(--accent);font-weight:700;font-size:1.0625rem;text-decoration:none}
h1{margin:0;font-size:min(1.75rem,9vw);line-height:1.2}
h2{margin:0 0 8px;font-size:min(1.25rem,9vw);font-weight:600;line-height:1.3}
h3{margin:16px 0 4px;font-size:min(1.0625rem,9vw);font-weight:600}
p,ul,ol,dl{margin:0 0 12px}
ul,ol{padding-left:20px}
li+li{margin-top:4px}
dt{font-weight:600}
dd{margin:0 0 12px}
a{color:var(--amber)}
:focus-visible{outline:3px solid var(--amber);outline-offset:2px}
body>header :focus-visible{outline-color:var(--accent)}
.card,.note{margin:0 0 16px;padding:16px max(8px,24px - .5rem);border-radius:16px}
.card{background:var(--card);border:1px solid var(--line);box-shadow:0 2px 8px #0D1B2A0F}
.note{background:var(--tile)}
.card>:last-child,.note>:last-child{margin-bottom:0}
.chip{display:inline-block;padding:4px 8px;border-radius:6px;background:var(--tile);color:var(--amber);font-size:.75rem;font-weight:600}
.muted{color:var(--muted);font-size:.875rem}
.error{color:var(--bad);font-weight:600}
.figure{font-size:1.375rem;font-weight:700;font-variant-numeric:tabular-nums}
label{display:block;margin-bottom:4px;font-size:.9375rem;font-weight:600}
input,select{width:100%;min-height:52px;margin-bottom:12px;padding:0 16px;border:1px solid var(--muted);border-radius:10px;background:var(--card);color:inherit;font:inherit}
[aria-invalid=true]{border:2px solid var(--bad)}
button,.button{display:flex;align-items:center;justify-content:center;width:100%;min-height:52px;padding:8px 16px;border:0;border-radius:10px;background:var(--button);color:var(--on-button);font:inherit;font-weight:600;text-decoration:none;cursor:pointer}
button:active,.button:active{transform:scale(.97)}
button.danger{background:var(--bad);color:var(--card)}
body>footer{display:flex;flex-wrap:wrap;gap:0 24px;padding-top:0;font-size:.875rem}
body>footer a{display:inline-flex;align-items:center;min-height:48px}
@page{margin:15mm}
@media print{:root{color-scheme:light;--page:#FFF;--card:#FFF;--line:#BBB;--text:#000;--muted:#333;--tile:#EEE;--amber:#000;--on-navy-muted:#333}body>header{background:none;color:inherit}body>footer,form{display:none}.card{box-shadow:none}}
`;
