<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Ojeada Admin</title>
    <link rel="icon" href="{{ admin_path }}/static/mark.svg">
    <link rel="stylesheet" href="{{ admin_path }}/static/theme.css">
    <link rel="stylesheet" href="{{ admin_path }}/static/controls.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <a class="brand" href="{{ admin_path }}/">
        <img src="{{ admin_path }}/static/mark.svg" alt="" width="32" height="32">
        Ojeada <span class="badge">Admin</span>
      </a>
      {% if operator_email %}
      <form class="row" method="post" action="{{ admin_path }}/sign-out">
        <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
        <span class="operator-email muted">{{ operator_email }}</span>
        <button class="button quiet">Sign out</button>
      </form>
      {% endif %}
    </header>
    <main>
      {% if notice %}<p class="banner success" role="status">{{ notice }}</p>{% endif %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
