{% extends "web/base.html" %}
{% from "web/components.html" import error_notice %}
{% from "web/icons.html" import icon %}

{% block title %}Moderator sign-in{% endblock %}

{% block content %}
<form class="narrow stack" method="post" action="/admin/sign-in">
  <span class="emblem">{{ icon("shield") }}</span>
  <div>
    <h1>Moderator sign-in</h1>
    <p class="secondary">Review what guests have reported.</p>
  </div>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <div class="field">
    <label for="email">Email</label>
    <input id="email" name="email" type="email" class="input" value="{{ email }}" autocomplete="username" required>
  </div>
  <div class="field">
    <label for="password">Password</label>
    <input id="password" name="password" type="password" class="input" autocomplete="current-password" required>
  </div>
  {% if error %}{{ error_notice(error) }}{% endif %}
  <button class="button">Sign in</button>
</form>
{% endblock %}
