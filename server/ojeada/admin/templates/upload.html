{% extends "base.html" %}
{% from "macros.html" import steps %}
{% block title %}Add a photo{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ admin_path }}/static/photo.css">
<script type="module" src="{{ admin_path }}/static/upload.js"></script>
{% endblock %}
{% block content %}
<div class="page-heading">
  <h1>{{ date | long_date }}</h1>
  {{ steps(0) }}
</div>
<form class="stack" id="upload" method="post" enctype="multipart/form-data"
  action="{{ admin_path }}/photos/new?date={{ date }}">
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <p class="banner danger" id="upload-error" role="alert">{{ error or "" }}</p>
  <label class="card empty drop-zone">
    <input type="file" name="file" accept="image/jpeg,image/png,image/webp"
      data-max-bytes="{{ max_upload_bytes }}">
    <span class="add-icon" aria-hidden="true"></span>
    <strong id="upload-prompt">Choose a photo, or drop one here</strong>
    <span class="muted">JPEG, PNG or WebP, up to 5&nbsp;MB. A scene with five to eight clear objects works best.</span>
  </label>
  <a class="button quiet" href="{{ admin_path }}/">Back to the schedule</a>
</form>
{% endblock %}
