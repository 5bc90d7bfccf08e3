{% from "web/icons.html" import icon %}

{% macro brand() -%}
<span class="brand"><img src="{{ get_asset_url('web/favicon.svg') }}" alt="" width="26" height="26">Wishfall</span>
{%- endmacro %}

{% macro empty_state(icon_name, title, text, heading="h2") -%}
<div class="empty-state">
  <span class="emblem">{{ icon(icon_name) }}</span>
  <{{ heading }}>{{ title }}</{{ heading }}>
  <p class="secondary">{{ text }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{%- endmacro %}

{% macro error_notice(text) -%}
<p class="notice notice-danger" role="alert">{{ icon("alert") }}<span>{{ text }}</span></p>
{%- endmacro %}
