@font-face {
  font-family: Inter;
  src: url(../../fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(../../fonts/Inter-SemiBold.ttf);
}

@page {
  size: Letter;
  margin: 0.8in 0.85in 0.9in;
  font: 8pt Inter, sans-serif;
  color: #475569;
  @bottom-left {
    content: string(footer-text);
    width: 80%;
  }
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
  }
}
@page landscape {
  size: Letter landscape;
}
@page unnumbered {
  @bottom-right {
    content: none;
  }
}

html {
  font: 9.5pt/1.45 Inter, sans-serif;
  color: #0f172a;
}
body {
  margin: 0;
  counter-reset: section;
}
body.landscape {
  page: landscape;
}
body.unnumbered {
  page: unnumbered;
}
.footer-text {
  string-set: footer-text content();
  height: 0;
  visibility: hidden;
}

h1,
h2,
h3,
strong,
th {
  font-weight: 600;
}
h1 {
  margin: 0 0 4pt;
  font-size: 20pt;
  line-height: 1.2;
}
h2 {
  margin: 14pt 0 4pt;
  font-size: 11pt;
  break-after: avoid;
}
h3 {
  margin: 10pt 0 3pt;
  font-size: 9.5pt;
  break-after: avoid;
}
h2.numbered::before {
  counter-increment: section;
  content: counter(section) '. ';
}
p,
ul {
  margin: 0 0 6pt;
}
ul {
  padding-left: 14pt;
}
.subtitle {
  margin-bottom: 14pt;
  font-size: 11pt;
  color: #475569;
}
.muted {
  color: #475569;
}
.user-text {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.notice {
  margin: 10pt 0;
  padding: 8pt 10pt;
  border: 1pt solid #0f172a;
  break-inside: avoid;
}
.keep-together {
  break-inside: avoid;
}
.new-page {
  break-before: page;
}

table {
  width: 100%;
  margin: 0 0 8pt;
  border-spacing: 0;
}
th,
td {
  padding: 3.5pt 8pt 3.5pt 0;
  border-bottom: 0.5pt solid #cbd5e1;
  text-align: left;
  vertical-align: top;
}
table.facts {
  table-layout: fixed;
}
table.facts th {
  width: 30%;
  font-weight: 400;
  color: #475569;
}
.amount {
  padding-right: 0;
  text-align: right;
  white-space: nowrap;
}
.total th,
.total td {
  border-bottom: none;
  font-weight: 600;
}

.signature-block {
  margin: 4pt 0 0;
  table-layout: fixed;
  break-inside: avoid;
  font-size: 8.5pt;
}
.signature-block td {
  padding: 0 18pt 0 0;
  border: none;
}
.signature-block .signature-date {
  width: 28%;
  padding: 0;
}
.signature-line {
  height: 32pt;
  margin-bottom: 2pt;
  border-bottom: 0.75pt solid #0f172a;
}
