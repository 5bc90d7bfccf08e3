{# Messengers cache these values, so they contain no reservation state. #}
<meta property="og:type" content="website">
<meta property="og:site_name" content="Wishfall">
{% if page.event %}
<meta property="og:url" content="{{ public_url }}/e/{{ page.event.slug }}">
{% endif %}
<meta property="og:title" content="{{ page.event.title if page.event else translate('ended.title') }}">
<meta property="og:description" content="{{ translate('ended.text') if page.has_ended else subtitle ~ ' · ' ~ translate('invitation') }}">
<meta property="og:image" content="{{ cover_photo.detail_url if cover_photo else public_url ~ get_asset_url('web/logo.png') }}">
<meta name="twitter:card" content="{{ 'summary_large_image' if cover_photo else 'summary' }}">
