/** The polygon editor. The form's rows hold the objects, so a plain submit sends everything. */

import { clampPoint, drawOverlay, getPointerPoint, MIN_POINT_COUNT } from './overlay.js';
import { guardUnsavedChanges } from './unsavedChanges.js';

const CURSOR_STEP = 0.01;
const ARROW_DIRECTIONS = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

const getElement = (id) => document.getElementById(id);
const form = getElement('editor');
const canvas = getElement('canvas');
const objectList = getElement('objects');

let selectedRow = null;
/** The outline being drawn, or null. `row` is set when it replaces an existing outline. */
let drawing = null;
let draggedIndex = null;
let cursor = [0.5, 0.5];
const removedRows = [];

const getPolygonInput = (row) => row.querySelector('[name=polygon]');
const readPolygon = (row) => JSON.parse(getPolygonInput(row).value);

function markUnsaved() {
  form.toggleAttribute('data-unsaved', true);
}

function writePolygon(row, points) {
  getPolygonInput(row).value = JSON.stringify(points);
  markUnsaved();
}

function getHint() {
  if (drawing) {
    return drawing.points.length < MIN_POINT_COUNT
      ? 'Click along the edge of the object.'
      : 'Click the green point to finish.';
  }
  return selectedRow
    ? 'Drag a point to move it, or right-click to remove it. Click elsewhere to start a new outline.'
    : 'Click on the photo to start outlining an object.';
}

function render() {
  const rows = [...objectList.children];
  rows.forEach((row, index) => {
    row.querySelector('[data-number]').textContent = index + 1;
    row.classList.toggle('selected', row === selectedRow);
  });
  drawOverlay(canvas, {
    polygons: rows.map(readPolygon),
    selectedIndex: rows.indexOf(selectedRow),
    openPoints: drawing?.points ?? null,
    cursor,
  });
  // Rewriting the same text would make screen readers repeat it.
  if (getElement('hint').textContent !== getHint()) getElement('hint').textContent = getHint();
  getElement('drawing-tools').hidden = !drawing;
  getElement('finish-outline').disabled = !drawing || drawing.points.length < MIN_POINT_COUNT;
  getElement('restore-object').hidden = removedRows.length === 0;
}

function addPoint() {
  drawing ??= { points: [], row: null };
  drawing.points.push(cursor);
  selectedRow = drawing.row;
}

function undoPoint() {
  drawing?.points.pop();
  if (drawing?.points.length === 0) drawing = null;
}

function cancelOutline() {
  drawing = null;
}

function finishOutline() {
  if (!drawing || drawing.points.length < MIN_POINT_COUNT) return;
  const template = getElement('object-template').content.firstElementChild;
  selectedRow = drawing.row ?? objectList.appendChild(template.cloneNode(true));
  writePolygon(selectedRow, drawing.points);
  drawing = null;
  selectedRow.querySelector('[name=label_es]').focus();
}

function removeRow(row) {
  removedRows.push(row);
  row.remove();
  selectedRow = null;
  drawing = null;
  markUnsaved();
}

function spliceSelectedPolygon(index, deleteCount, ...points) {
  writePolygon(selectedRow, readPolygon(selectedRow).toSpliced(index, deleteCount, ...points));
}

function handlePointerDown(event) {
  const { classList, dataset } = event.target;
  // Keeps the focus that finishOutline gives to the label field.
  event.preventDefault();
  cursor = getPointerPoint(canvas, event);
  if (event.button !== 0 || event.ctrlKey) {
    if (classList.contains('vertex') && readPolygon(selectedRow).length > MIN_POINT_COUNT) {
      spliceSelectedPolygon(Number(dataset.index), 1);
    }
  } else if (classList.contains('start')) {
    finishOutline();
  } else if (dataset.index) {
    draggedIndex = Number(dataset.index);
    if (classList.contains('midpoint')) spliceSelectedPolygon(draggedIndex, 0, cursor);
    canvas.setPointerCapture(event.pointerId);
  } else {
    canvas.focus({ preventScroll: true, focusVisible: false });
    addPoint();
  }
}

function handlePointerMove(event) {
  cursor = getPointerPoint(canvas, event);
  if (draggedIndex !== null) spliceSelectedPolygon(draggedIndex, 1, cursor);
  if (drawing || draggedIndex !== null) render();
}

function handleCanvasKey(event) {
  const direction = ARROW_DIRECTIONS[event.key];
  const actions = {
    ' ': addPoint,
    Enter: finishOutline,
    Backspace: undoPoint,
    Escape: cancelOutline,
  };
  if (!direction && !actions[event.key]) return;
  event.preventDefault();
  if (direction) {
    cursor = clampPoint(
      cursor.map((coordinate, axis) => coordinate + direction[axis] * CURSOR_STEP),
    );
  } else {
    actions[event.key]();
  }
}

function handleRowClick({ target }) {
  const row = target.closest('[data-object]');
  selectedRow = row;
  if (target.dataset.action === 'remove') removeRow(row);
  if (target.dataset.action === 'redraw') {
    drawing = { points: [], row };
    canvas.focus();
  }
}

/** Enter in a label moves on to the next step, instead of submitting the form. */
function handleRowKey(event) {
  if (event.key !== 'Enter' || !event.target.matches('input')) return;
  event.preventDefault();
  if (event.target.name === 'label_es') {
    event.target.closest('[data-object]').querySelector('[name=label_en]').focus();
  } else {
    selectedRow = null;
    canvas.focus();
  }
}

function listenAndRender(element, eventName, handleEvent) {
  element.addEventListener(eventName, (event) => {
    handleEvent(event);
    render();
  });
}

listenAndRender(canvas, 'pointerdown', handlePointerDown);
listenAndRender(canvas, 'keydown', handleCanvasKey);
listenAndRender(objectList, 'click', handleRowClick);
listenAndRender(objectList, 'keydown', handleRowKey);
listenAndRender(objectList, 'focusin', ({ target }) => {
  selectedRow = target.closest('[data-object]');
});
listenAndRender(getElement('undo-point'), 'click', undoPoint);
listenAndRender(getElement('cancel-outline'), 'click', cancelOutline);
listenAndRender(getElement('finish-outline'), 'click', finishOutline);
listenAndRender(getElement('restore-object'), 'click', () => objectList.append(removedRows.pop()));
canvas.addEventListener('pointermove', handlePointerMove);
canvas.addEventListener('lostpointercapture', () => (draggedIndex = null));
canvas.addEventListener('contextmenu', (event) => event.preventDefault());
form.addEventListener('input', markUnsaved);
form.addEventListener('submit', finishOutline);
getElement('open-deletion').addEventListener('click', () => getElement('deletion').showModal());

guardUnsavedChanges();
render();
form.querySelector('[aria-invalid]')?.focus();
