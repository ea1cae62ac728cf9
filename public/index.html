<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <!-- Inline, because a browser asks for an icon file late, when it may be offline. Written by scripts/icons.ts. -->
    <link
      rel="icon"
      href="data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAADAAAAAwCAYAAABXAvmHAAAGnklEQVR4nNSZC1BUVRjH/3d3UUREEYXEB+Jb5CGagMpjmtR8pFORYjmY5KMaR8VH6oAoJSIqpZlmlGP5zElFy9EcGkUFNZJkRUQFRwnjpYAiEgjL3r5zih2BZe+FXQh+MxfOPd+5Z7/vnu985zvnqtAATmFu7ipR8BWhcBMANwgYgZZExDURuC4KoloLbUL6+usp+poJdStcV7h2RAdltCjiA4FAK0BkCMIuRblmZWp0atmLsloKOq8dPl6hFb6FIDigVSJm0ajMubE+5UJNjc4AlzD30QKEy2gDaLXasWkb1FxXBftjHz7SAqKwH20EQVDs4zrjPwNsNNrPydv7o43AdGU687LLahdrmKkKyX0UaEOIELVVmnJbFVRKv/9TeXMzc1i2t4SluSU6mXeCRbsO6GzRmeo6oiNd6bm38EfWtXrPMZ3NlOY+Kip6oYXo2rErRvYdgWE9nTC0xxAM6TEYXSy6GHxm17kYvQb8i+ClIlOa1QCXXs7wG+wL74FjMNR+KEwK6a4SRGE4TLxcMZeY5v46/Ee+iQF2A2AMhtZSpjsbgc4wER3If+f7zcU7ngHkyxYwBbQGNywk3VUwASqlCgEeMzDP933yc2uYksrqSoNyow1gCkdNj4RnPw80B6UVpQblRhng0W8UNs+IgrVEJDGG4mfFBuVNNuCtkW9gzdQQKBVKybYarQZHr8YiuygbxWXFdD1GEftPypWUl+DDVxZggd88vc+WlD812HeTDJg+yp8rL5esR1nYeGpTg/KfU042aEDuk1wYotEGuPcZjtWTVzbqGYduDpjkOhGl5aXoatkVtp2646T6FAqeFnB5zuNcPkoqRW11WF3B04cG+26UAVYdrBA9cxOPOo3BTGmGqLc36O7P3orH7ot7dPdaUUtG5MDBpvY25M/CbFRrqw323agc6OOJy9DNshuMIYdcIix2HS8PtBuom0PZRQ/qtb2Zc1OyP9kGjO7vRavrVBgDc4mlh5aj7HkZJW6W2D5rK+y79OAyNsHrkpKtluxTtgEBntNhLNvituNOfgYvb/CP4Mr3senD7/8iF6rLzZx0qS7lGWBnZQefQd5ymlLUyONvui4X7iRg/+WDvDzHezYleD68PNF5Atqr2sOxu2Ot9g9LH+mMNYSs2TiZIkjdCKEPFlnCjq9Db+te2BKwiafLjPySfIQeC+PlEQ7uWDRuoe4Z5pb6XPMiGSwHWSPgPWisZBvmr+tOfMKTr+ziB3g3JhAHrhzio7HqSAhPCdiKvSUgStbLSMy4BDlI9sRSY7fergbb5NEbDqbJyUIe27SwDR9bbbf88hn2Ju7j7sBgaYecKHbv0X3E3z4POUiOAHMDFscboryyHIsOBOPJ3094Or07KAY/LY7FFLfJXF6j/MJXP+K5kxyOJsdCLpIGOHbv26CMuUsI+XZmQSa/3zxjI/rb9uMLXqT/egqT22BjacND8HzfuZBD4bNCHLl6FHKRdCHHbn0blO04+xXO0arKCJ6wGL6DfGrJWaQ5tzIOjWFPwl5Uaiplt5c0gJ0U6CMu7VddOjB+2DgEeb8HY2ns22dIGtCOYnRdbufdQWjsWl52oo06cxdTsOLwqka9fYakAe3N2tWrY+kv+yFbK1vsDPySjGwHYzmc9KOs1KEukgY8r6r/Rub6BqFC8xyzx8wyyR74zI04RJ3ejKYgaYC+PSmLLGunhcIUJGQkUiRbY/j0wQCSYVRqU20Mp66fxpJDyyRzfkNIjkDhsyI0B1/Hf4Nd8TEwFkkDsmhZNyUssVt9JLRJE1YfkgZY0AmxKUjMvITvKS+6ej8ZpoQZkESXpz6hh+Mo2nh8iqZSk5QdSz7O97zNQJKKZr+aDlDrGcCU3xH4Bd9sVFVXYcnBpVA/SEUv6560k7Knk4Y+VO4Fe2t7ntCx857C0kIU0Zxh8yaz4G5zKa2D6U6fgqGue/7LTpR3Bm7nC5SmWsNT5Ut3r3AZ2yXJ2Sm1BEx3BX1WrTebJrm8xpVn4S34h+Xcf1sjTHdlQUJejq3fS970yaZfjSAjPxNWlMRFn9mKpHu/o5USnxpxLZJ7j3OIs51CaXabDtyb75TWhJDvFwiqatfU8NSHfCVOi0wroMogtAHY10m6ZjLl2b0ulbgRoT5B0knUJBetFjGXPitNSYtQn6+pqZULkU+dUSjFYWThHrQyKNf7junGdHyxvsEvaE7hTi8pNOZjFAJG08h4Uch6mRqbowWgvLRCEJFM2v1G/nJFq6q4nB6enq+v7T8AAAD//w2N9xYAAAAGSURBVAMA8IVsSGa1SasAAAAASUVORK5CYII="
    />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
