{% extends "base.html" %}
{% from "macros.html" import photo_image, steps %}
{% set photo_path = admin_path ~ "/photos/" ~ photo.id %}
{% block title %}Preview{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ admin_path }}/static/photo.css">
<script type="module" src="{{ admin_path }}/static/preview.js"></script>
{% endblock %}
{% block content %}
<div class="page-heading">
  <h1>Preview</h1>
  {{ steps(2) }}
</div>
<div class="workspace">
  <section class="card stage">
    <div class="toolbar">
      <p class="muted">Point at an object to see what a learner's tap selects.</p>
    </div>
    <div class="photo">
      {{ photo_image(photo, content.title) }}
      <svg aria-hidden="true">
        <svg viewBox="0 0 1 1" preserveAspectRatio="none">
          {% for index in stacking_order %}
          <polygon class="hotspot" data-index="{{ index }}"
            points="{{ content.objects[index].polygon | map('join', ',') | join(' ') }}"/>
          {% endfor %}
        </svg>
      </svg>
      {% for object in content.objects %}
      <span class="marker" lang="es" aria-hidden="true" data-index="{{ loop.index0 }}"
        data-x="{{ object.position[0] }}" data-y="{{ object.position[1] }}"><span>{{ object.labelEs }}</span></span>
      {% endfor %}
    </div>
  </section>

  <form class="stack" method="post" action="{{ photo_path }}/publish" data-unsaved>
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
    <input type="hidden" name="date" value="{{ content.date }}">
    <input type="hidden" name="title" value="{{ content.title }}">
    <section class="card">
      <div class="hero">
        <p>{{ content.date | long_date }}</p>
        <h2 lang="es">{{ content.title }}</h2>
      </div>
      <ol class="words">
        {% for object in content.objects %}
        <li data-index="{{ loop.index0 }}" tabindex="0">
          <strong lang="es">{{ object.labelEs }}</strong>
          <span class="muted">{{ object.labelEn }}</span>
          <input type="hidden" name="label_es" value="{{ object.labelEs }}">
          <input type="hidden" name="label_en" value="{{ object.labelEn }}">
          <input type="hidden" name="polygon" value="{{ object.polygon | tojson | forceescape }}">
        </li>
        {% endfor %}
      </ol>
    </section>
    <p class="muted">Check each article: learners save these words exactly as shown.</p>
    <div class="actions">
      <button class="button" formaction="{{ photo_path }}">Back to editing</button>
      <button class="button primary">{{ "Save changes" if photo.available_on else "Publish" }}</button>
    </div>
  </form>
</div>
{% endblock %}
