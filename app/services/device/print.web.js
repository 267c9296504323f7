// The paper goes into this page, hidden on screen and alone in print. Asked to
// print a frame, some phones' browsers print the page around it.
const PAPER_ALONE = `
  @page { margin: 10mm }
  @media screen { #paper { display: none } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: #fff !important }
    body > :not(#paper) { display: none !important }
  }`;

let removePaper = () => {};

export async function printPage(html) {
  removePaper();
  const { title } = document;
  const paper = Object.assign(document.createElement('div'), { id: 'paper' });
  const style = document.createElement('style');
  style.textContent = PAPER_ALONE;
  // The shadow keeps the paper's styles and the app's apart.
  paper.attachShadow({ mode: 'open' }).innerHTML = html;
  document.body.append(style, paper);
  // It names the file when the paper is saved as a PDF.
  document.title = paper.shadowRoot.querySelector('title').textContent;

  const listening = new AbortController();
  removePaper = () => {
    if (listening.signal.aborted) return;
    listening.abort();
    paper.remove();
    style.remove();
    document.title = title;
  };
  window.print();
  // A phone's dialog lays the page out again after `afterprint`, so the paper
  // stays until the user is back.
  for (const type of ['pointerdown', 'keydown']) {
    window.addEventListener(type, removePaper, { signal: listening.signal });
  }
}
