// Collects the signer's marks and posts the answer. The server validates it and words the errors.

const MIN_POINT_DISTANCE = 1.5;
const CLOSED_LINK_STATUSES = [404, 409, 410];

/** Makes the fieldset's pad drawable, and returns a function that reads its mark. */
function attachMarkField(fieldset) {
  const pad = fieldset.querySelector('.pad');
  let strokes = [];
  let activePointerId = null;

  function drawStrokes() {
    const commands = strokes.map((stroke) => `M${[stroke[0], ...stroke].map(({ x, y }) => `${x} ${y}`)}`);
    pad.querySelector('path').setAttribute('d', commands.join(''));
  }

  function getPoint(event) {
    const bounds = pad.getBoundingClientRect();
    const clamp = (value, max) => Math.round(Math.min(Math.max(value, 0), max) * 10) / 10;
    return {
      x: clamp(event.clientX - bounds.left, bounds.width),
      y: clamp(event.clientY - bounds.top, bounds.height),
    };
  }

  pad.addEventListener('pointerdown', (event) => {
    activePointerId = event.pointerId;
    pad.setPointerCapture(event.pointerId);
    strokes.push([getPoint(event)]);
    drawStrokes();
  });
  pad.addEventListener('pointermove', (event) => {
    if (event.pointerId !== activePointerId) return;
    const stroke = strokes.at(-1);
    const point = getPoint(event);
    if (Math.hypot(point.x - stroke.at(-1).x, point.y - stroke.at(-1).y) < MIN_POINT_DISTANCE) return;
    stroke.push(point);
    drawStrokes();
  });
  pad.addEventListener('lostpointercapture', () => {
    activePointerId = null;
  });
  fieldset.querySelector('.clear').addEventListener('click', () => {
    strokes = [];
    drawStrokes();
  });

  return () =>
    fieldset.querySelector('[value="type"]').checked
      ? { text: fieldset.querySelector('[type="text"]').value.trim() || null }
      : { strokes };
}

/** Shows each message under its field. A key such as `signature.text` belongs to `signature`. */
function showErrors(form, messagesByField) {
  for (const element of form.querySelectorAll('[data-error]')) {
    const key = Object.keys(messagesByField).find((name) => name.split('.')[0] === element.dataset.error);
    element.textContent = key ? messagesByField[key] : '';
  }
  form.querySelector('[data-error]:not(:empty)')?.scrollIntoView({ block: 'center' });
}

async function postAnswer(form, body) {
  const response = await fetch(form.dataset.url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (response.ok || CLOSED_LINK_STATUSES.includes(response.status)) {
    // The link is now closed, and its page says why.
    location.reload();
  } else if (response.status === 422) {
    showErrors(form, (await response.json()).fields);
  } else {
    showErrors(form, { form: 'Something went wrong on our side. Try again in a moment.' });
  }
}

function attachForm(form, readBody) {
  const submitButton = form.querySelector('[type="submit"]');
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    submitButton.disabled = true;
    try {
      await postAnswer(form, readBody());
    } catch {
      showErrors(form, { form: 'That didn’t go through. Check your connection and try again.' });
    } finally {
      submitButton.disabled = false;
    }
  });
}

const signatureForm = document.getElementById('signature-form');
const markReaders = [...signatureForm.querySelectorAll('.mark')].map((fieldset) => ({
  kind: fieldset.dataset.kind,
  readMark: attachMarkField(fieldset),
}));
attachForm(signatureForm, () => ({
  hasConsented: signatureForm.elements.consent.checked,
  ...Object.fromEntries(markReaders.map(({ kind, readMark }) => [kind, readMark()])),
}));

const declineForm = document.getElementById('decline-form');
attachForm(declineForm, () => ({ reason: declineForm.elements.reason.value }));
