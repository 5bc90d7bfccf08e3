{% extends "web/base.html" %}
{% from "web/components.html" import empty_state %}

{% block title %}{{ translate("done_title" if is_reset else "invalid_title") }}{% endblock %}

{% block content %}
<div class="narrow stack">
  {% if is_reset %}
  {{ empty_state("checkmark", translate("done_title"), translate("done_text"), heading="h1") }}
  {% else %}
  {{ empty_state("link", translate("invalid_title"), translate("invalid_text"), heading="h1") }}
  {% endif %}
  <a class="button" href="wishfall://">{{ translate("open_app") }}</a>
</div>
{% endblock %}
