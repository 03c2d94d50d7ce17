{% extends "base.html" %}
{% from "macros.html" import field, field_error, object_row, photo_image, steps %}
{% set photo_path = admin_path ~ "/photos/" ~ photo.id %}
{% set heading = "Edit photo" if photo.available_on else "New photo" %}
{% block title %}{{ heading }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ admin_path }}/static/photo.css">
<link rel="stylesheet" href="{{ admin_path }}/static/editor.css">
<script type="module" src="{{ admin_path }}/static/editor.js"></script>
{% endblock %}
{% block content %}
<div class="page-heading">
  <h1>{{ heading }}</h1>
  {{ steps(1) }}
</div>
{% if errors %}
<p class="banner danger" role="alert">Nothing is published yet. Check the fields marked in red.</p>
{% endif %}
<form class="workspace" id="editor" method="post" action="{{ photo_path }}/preview"
  {% if request.method == "POST" %}data-unsaved{% endif %}>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <section class="card stage">
    <div class="toolbar">
      <p class="muted" id="hint" role="status"></p>
      <div class="row" id="drawing-tools" hidden>
        <button class="button quiet" type="button" id="cancel-outline">Cancel</button>
        <button class="button quiet" type="button" id="undo-point">Undo point</button>
        <button class="button" type="button" id="finish-outline">Finish outline</button>
      </div>
    </div>
    <div class="photo">
      {{ photo_image(photo, "The photo to outline") }}
      <svg id="canvas" role="application" tabindex="0"
        aria-label="Outlines. Arrow keys move the cursor, Space adds a point, Enter finishes."></svg>
    </div>
  </section>

  <div class="stack">
    <section class="card padded details">
      {{ field("Title in Spanish", "title", draft.title, errors.get("title"), lang="es", autocomplete="off") }}
      {{ field("Date", "date", draft.date, errors.get("date"), type="date") }}
    </section>
    <section class="card padded stack">
      <h2>Objects</h2>
      {{ field_error("objects", errors.get("objects")) }}
      <ol class="objects" id="objects">
        {% for object in draft.objects %}{{ object_row(object, loop.index0, errors) }}{% endfor %}
      </ol>
      <p class="muted no-objects">
        Click around something in the photo, then name it here: <span lang="es">la taza</span>, cup.
      </p>
      <button class="button" type="button" id="restore-object" hidden>Undo removal</button>
    </section>
    <div class="actions">
      <button class="button quiet danger" type="button" id="open-deletion">Delete photo</button>
      <button class="button primary">Preview</button>
    </div>
  </div>
</form>

<template id="object-template">
  {{ object_row({"label_es": "", "label_en": "", "polygon": []}, "new", {}) }}
</template>

<dialog class="card narrow" id="deletion" aria-labelledby="deletion-title">
  <form class="stack padded" method="post" action="{{ photo_path }}/delete">
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
    <h2 id="deletion-title">Delete this photo?</h2>
    <p class="muted">
      Its outlines and learners' descriptions of it go too. Saved words and streaks stay. This can't be undone.
    </p>
    <div class="actions">
      <button class="button" formmethod="dialog">Keep it</button>
      <button class="button danger">Delete</button>
    </div>
  </form>
</dialog>
{% endblock %}
