{% extends "base.html" %}
{% block title %}That didn't work{% endblock %}
{% block content %}
<div class="card narrow stack padded">
  <h1>That didn't work</h1>
  <p class="muted">{{ message }}</p>
  <a class="button primary" href="{{ admin_path }}/">Back to the schedule</a>
</div>
{% endblock %}
