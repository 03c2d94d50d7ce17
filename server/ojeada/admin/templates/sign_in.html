{% extends "base.html" %}
{% from "macros.html" import field %}
{% block title %}Sign in{% endblock %}
{% block content %}
<div class="card narrow">
  <div class="hero">
    <h1>Photo of the Day</h1>
    <p>Sign in to choose what every learner explores next.</p>
  </div>
  <form class="stack padded" method="post" action="{{ admin_path }}/sign-in">
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
    {% if error %}<p class="banner danger" role="alert">{{ error }}</p>{% endif %}
    {{ field("Email", "email", email, type="email", autocomplete="username", required="") }}
    {{ field("Password", "password", type="password", autocomplete="current-password", required="") }}
    <button class="button primary">Sign in</button>
  </form>
</div>
{% endblock %}
