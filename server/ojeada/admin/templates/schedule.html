{% extends "base.html" %}
{% block title %}Schedule{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ admin_path }}/static/schedule.css">{% endblock %}
{% block content %}
<section class="hero summary">
  <div class="stack">
    <h1>Photo of the Day</h1>
    {% if unscheduled_dates %}
    <p>
      {{ unscheduled_dates | length }} of the next {{ upcoming_dates | length }} days
      {{ "has" if unscheduled_dates | length == 1 else "have" }} no photo.
      The first is {{ unscheduled_dates[0] | long_date }}.
    </p>
    {% else %}
    <p>The next {{ upcoming_dates | length }} days all have a photo. ¡Buen trabajo!</p>
    {% endif %}
    <div class="coverage" aria-hidden="true">
      {% for day in upcoming_dates %}<span {% if day not in unscheduled_dates %}class="filled"{% endif %}></span>{% endfor %}
    </div>
  </div>
  {% if unscheduled_dates %}
  <a class="button inverse" href="{{ admin_path }}/photos/new?date={{ unscheduled_dates[0] }}">Add the next photo</a>
  {% endif %}
</section>

<div class="page-heading">
  <h2>{{ dates[0] | short_date }} – {{ dates[-1] | short_date }} {{ dates[-1].year }}</h2>
  <nav class="row" aria-label="Dates">
    <a class="button" href="?start={{ previous_start }}">Earlier</a>
    {% if dates[0] != today %}<a class="button" href="{{ admin_path }}/">Today</a>{% endif %}
    <a class="button" href="?start={{ next_start }}">Later</a>
  </nav>
</div>

<ol class="days">
  {% for day in dates %}
  {% set publication = publications.get(day) %}
  {% set date_label %}{{ "Today" if day == today else day.strftime("%a") }} {{ day | short_date }}{% endset %}
  <li {% if day == today %}aria-current="date"{% endif %}>
    {% if publication %}
    <a class="card day" href="{{ admin_path }}/photos/{{ publication.photo_id }}">
      <img src="{{ admin_path }}/photos/{{ publication.photo_id }}/image?thumbnail=true" alt="">
      <time datetime="{{ day }}">{{ date_label }}</time>
      <strong lang="es">{{ publication.title }}</strong>
      <span class="muted">{{ publication.objects | length }} object{{ "s" if publication.objects | length > 1 }}</span>
    </a>
    {% else %}
    <a class="card day empty" href="{{ admin_path }}/photos/new?date={{ day }}">
      <time datetime="{{ day }}">{{ date_label }}</time>
      <span class="add-icon" aria-hidden="true"></span>
      <span class="muted">Add a photo</span>
    </a>
    {% endif %}
  </li>
  {% endfor %}
</ol>
<p class="muted">
  Each learner gets the photo of their own local date. On a date without one, they get the latest earlier photo.
</p>
{% endblock %}
