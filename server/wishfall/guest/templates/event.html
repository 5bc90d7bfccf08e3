{% extends "guest/layout.html" %}
{% from "web/components.html" import empty_state %}
{% from "web/icons.html" import icon %}

{% block title %}{{ page.event.title if page.event else translate("ended.title") }}{% endblock %}

{% block head %}
  {{ super() }}
  <link rel="stylesheet" href="{{ get_asset_url('guest/gifts.css') }}">
  {% if not page.is_preview %}
  {% include "guest/link_preview.html" %}
  <script type="module" src="{{ get_asset_url('guest/script/main.js') }}"></script>
  {% endif %}
{% endblock %}

{% block page %}
{# The script replaces this element when the event's revision changes. #}
<div id="event" data-state="{{ page.state }}" data-revision="{{ page.revision }}">
  <main>
    {% if page.event %}
    <div class="hero">
      <div class="container">
        <p class="eyebrow">{{ subtitle }}</p>
        <h1 dir="auto">{{ page.event.title }}</h1>
        {% if page.event.note %}<p class="note" dir="auto">{{ page.event.note }}</p>{% endif %}
      </div>
    </div>
    {% endif %}
    <div class="container stack gift-section">
      {% if page.has_ended %}
      {{ empty_state("calendar", translate("ended.title"), translate("ended.text"), heading="h2" if page.event else "h1") }}
      {% else %}
      {% include "guest/gifts.html" %}
      {% endif %}
    </div>
  </main>
  <footer class="container footer metadata">
    {% if page.event and not page.is_preview %}
    <button type="button" id="open-report" class="text-button" data-action="report">{{ icon("flag") }}{{ translate("report.open") }}</button>
    {% endif %}
    <span>{{ translate("footer") }}</span>
  </footer>
</div>
{% if not page.is_preview %}{{ render_dialogs() }}{% endif %}
{% endblock %}
