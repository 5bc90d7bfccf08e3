{% extends "moderation/layout.html" %}
{% from "moderation/components.html" import gift_list, report_text, timestamp %}
{% from "web/components.html" import empty_state %}
{% from "web/icons.html" import icon %}

{% set tab = "open" %}

{% block title %}Open reports{% endblock %}

{% block list %}
{% if outcome == "already_decided" %}
<p class="notice notice-accent" role="status">{{ icon("alert") }}Nothing changed: another moderator decided first, or the owner deleted the event.</p>
{% elif outcome %}
<p class="notice notice-success" role="status">{{ icon("checkmark") }}{{ "Event taken down." if outcome == "taken_down" else "Report dismissed." }}</p>
{% endif %}

{% for reported in reported_events %}
{% set event = reported.event %}
<article class="card case" aria-labelledby="title-{{ event.id }}">
  <div class="stack">
    <div>
      <span class="badge{{ ' badge-success' if event.state == 'published' }}">{{ event.state | capitalize }}</span>
      <h2 id="title-{{ event.id }}" dir="auto">{{ event.title }}</h2>
      <p class="metadata">{{ event.occasion | capitalize }}{% if event.date %} · {{ event.date.day }} {{ event.date.strftime("%B %Y") }}{% endif %} · {{ reported.owner_email }}</p>
    </div>
    {% if event.note %}<p class="user-text" dir="auto">{{ event.note }}</p>{% endif %}
    {% if reported.gifts %}{{ gift_list(reported.gifts) }}{% else %}<p class="secondary">This event has no gifts.</p>{% endif %}
  </div>

  <div class="stack">
    {% for report in reported.reports %}
    <form class="report" method="post" action="/admin/reports/{{ report.id }}/dismiss">
      <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
      <div id="report-{{ report.id }}">
        <h3>{{ icon("flag") }}{{ report.reason | capitalize }}</h3>
        {{ report_text(report) }}
        <p class="metadata">{{ timestamp(report.created_at) }}</p>
      </div>
      <button class="button button-small button-outline" aria-describedby="report-{{ report.id }}">Dismiss</button>
    </form>
    {% endfor %}
    <div class="actions">
      <a class="text-button" href="/preview/{{ event.preview_slug }}" target="_blank">Open the page{{ icon("open") }}</a>
      <button type="button" class="button button-small button-danger" popovertarget="confirm-{{ event.id }}">Take down</button>
    </div>
    <div id="confirm-{{ event.id }}" class="dialog" popover role="dialog" aria-labelledby="confirm-title-{{ event.id }}">
      <form class="stack" method="post" action="/admin/events/{{ event.id }}/take-down">
        <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
        <h2 id="confirm-title-{{ event.id }}">Take down “{{ event.title }}”?</h2>
        <p class="secondary">Guests will see only “This event has ended”, and the owner will see that it was removed. This closes all of its reports and can’t be undone.</p>
        <button class="button button-danger">Take down event</button>
        <button type="button" class="button button-tonal" popovertarget="confirm-{{ event.id }}" popovertargetaction="hide" autofocus>Cancel</button>
      </form>
    </div>
  </div>
</article>
{% else %}
{{ empty_state("shield", "No open reports", "When a guest reports an event, it appears here.") }}
{% endfor %}
{% endblock %}
