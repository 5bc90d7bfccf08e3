{% extends "web/base.html" %}
{% from "web/components.html" import error_notice %}
{% from "web/icons.html" import icon %}

{% block title %}{{ translate("form_title") }}{% endblock %}

{% block head %}
<script type="module" src="{{ get_asset_url('accounts/reset-form.js') }}"></script>
{% endblock %}

{% block content %}
<form class="narrow stack" method="post" action="/reset-password?lang={{ locale }}">
  <span class="emblem">{{ icon("lock") }}</span>
  <div>
    <h1>{{ translate("form_title") }}</h1>
    <p class="secondary">{{ translate("form_intro") }}</p>
  </div>
  <input type="hidden" id="token" name="token" value="{{ token }}">
  <div class="field">
    <label for="password">{{ translate("password_label") }}</label>
    <input id="password" name="password" type="password" class="input" autocomplete="new-password"
      minlength="{{ min_length }}" maxlength="{{ max_length }}" aria-describedby="password-hint" required>
    <p id="password-hint" class="secondary">{{ translate("password_hint") }}</p>
  </div>
  {% if has_error %}{{ error_notice(translate("password_length_error")) }}{% endif %}
  <button class="button">{{ translate("submit") }}</button>
</form>
{% endblock %}
